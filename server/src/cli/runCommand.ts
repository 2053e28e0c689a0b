import { parseConfig } from '../config';
import { closeContext, createContext, type AppContext } from '../context';
import { hasPendingMigrations } from '../database/migrate';
import { isDatabaseOutage } from '../database/outage';

/** The innermost error has the reason; drizzle's wrapper quotes the statement and its parameters. */
function getReason(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  const innerError =
    error instanceof AggregateError ? error.errors[0] : error.cause;
  return innerError ? getReason(innerError) : error.message;
}

/** Ends the process with one message and no stack trace when `command` fails. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    const prefix = isDatabaseOutage(error)
      ? 'Cannot use PostgreSQL at DATABASE_URL: '
      : '';
    console.error(`${prefix}${getReason(error)}`);
    process.exit(1);
  }
}

export async function openContext(): Promise<AppContext> {
  const context = createContext(parseConfig(process.env));
  if (await hasPendingMigrations(context.database.$client)) {
    throw new Error(
      'The database lacks migrations. Run `npm run migrate --prefix server` first.',
    );
  }
  return context;
}

export async function withContext(
  use: (context: AppContext) => Promise<void>,
): Promise<void> {
  const context = await openContext();
  await use(context).finally(() => closeContext(context));
}
