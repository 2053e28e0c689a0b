import type { Locker } from '@tus/server';
import type { Logger } from 'pino';
import type { Config } from './config';
import { connectDatabase, type Database } from './database/connection';
import {
  createSharedSession,
  type SharedSession,
} from './database/sharedSession';
import { createExportQueue, type ExportQueue } from './documents/exportQueue';
import {
  createRequestLimiter,
  type RequestLimiter,
} from './http/requestLimiter';
import { createLogger } from './logger';
import {
  createChangePublisher,
  type ChangePublisher,
} from './modules/live/changePublisher';
import { createDiskMediaStore } from './storage/diskMediaStore';
import type { MediaStore } from './storage/mediaStore';
import { createS3MediaStore } from './storage/s3MediaStore';
import { createUploadLocker } from './storage/uploadLocker';

/** Everything that services need from outside. Entry points create it and pass it down. */
export interface AppContext {
  config: Config;
  database: Database;
  sharedSession: SharedSession;
  mediaStore: MediaStore;
  uploadLocker: Locker;
  changePublisher: ChangePublisher;
  exportQueue: ExportQueue;
  requestLimiter: RequestLimiter;
  logger: Logger;
  getNow: () => Date;
}

/** Nothing connects before its first use. */
export function createContext(
  config: Config,
  getNow = () => new Date(),
  logger = createLogger(config.logLevel),
): AppContext {
  const database = connectDatabase(
    config.databaseUrl,
    config.databasePoolSize,
    logger,
  );
  const sharedSession = createSharedSession(config.databaseUrl, logger);
  return {
    config,
    logger,
    getNow,
    database,
    sharedSession,
    mediaStore: config.s3
      ? createS3MediaStore(config.s3)
      : createDiskMediaStore(config.mediaDirectory),
    exportQueue: createExportQueue(),
    requestLimiter: createRequestLimiter(
      database.$client,
      config.requestsPerMinute,
    ),
    uploadLocker: createUploadLocker(sharedSession),
    changePublisher: createChangePublisher(database.$client, logger),
  };
}

export async function closeContext(context: AppContext): Promise<void> {
  await context.changePublisher.flushChanges();
  context.mediaStore.close();
  await Promise.all([
    context.database.$client.end(),
    context.sharedSession.pool.end(),
  ]);
}
