import { pino, type Logger } from 'pino';
import type { Config } from './config';
import { connectDatabase, type Database } from './database/connection';

/** Everything that services need from outside. Entry points create it and pass it down. */
export interface AppContext {
  config: Config;
  database: Database;
  logger: Logger;
  getNow: () => Date;
}

export function createContext(
  config: Config,
  getNow = () => new Date(),
): AppContext {
  const logger = pino({ level: config.logLevel });
  return {
    config,
    logger,
    getNow,
    database: connectDatabase(config.databaseUrl, logger),
  };
}
