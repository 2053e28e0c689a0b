import { parseConfig } from '../config';
import { applyMigrations } from '../database/migrate';

await applyMigrations(parseConfig(process.env).databaseUrl);
console.log('The database is up to date.');
