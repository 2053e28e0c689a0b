import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  );
  return (
    process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : candidates
  ).find(path => existsSync(path));
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function checkChromium(): void {
  if (!findChromium()) {
    exitWithMessage(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
}

export async function checkServerPrerequisites(): Promise<void> {
  if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
    exitWithMessage(
      "The server's packages are missing. Run: npm ci --prefix server",
    );
  }
  const { queryPostgres } = await import('../server/test/support/testDatabase');
  await queryPostgres('select 1').catch(error =>
    exitWithMessage(
      `PostgreSQL is not reachable (${error.message || error.code}). Start it, and set DATABASE_URL in .env; see .env.example.`,
    ),
  );
}
