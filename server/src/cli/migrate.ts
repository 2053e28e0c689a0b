import { parseConfig } from '../config';
import { applyMigrations } from '../database/migrate';
import { runCommand } from './runCommand';

await runCommand(async () => {
  await applyMigrations(parseConfig(process.env).databaseUrl);
  console.log('The database is up to date.');
});
