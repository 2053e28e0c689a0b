import { parseConfig } from '../config';
import { createContext } from '../context';
import { startServer } from '../server';

const context = createContext(parseConfig(process.env));
const server = await startServer(context);
context.logger.info({ port: server.port }, 'Server is listening');

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop());
}
