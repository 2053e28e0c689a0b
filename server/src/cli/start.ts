import { startServer } from '../server';
import { openContext, runCommand } from './runCommand';

await runCommand(async () => {
  const context = await openContext();
  const { config, logger } = context;
  await context.mediaStore.checkHealth().catch((error: Error) => {
    throw new Error(
      `Cannot use ${config.s3 ? 'S3_BUCKET' : 'MEDIA_DIRECTORY'}: ${error.name}: ${error.message}`,
    );
  });
  const server = await startServer(context);

  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      logger.info({ signal }, 'Server is stopping');
      shutdown ??= runCommand(server.stop);
    });
  }
  logger.info({ port: server.port }, 'Server is listening');
});
