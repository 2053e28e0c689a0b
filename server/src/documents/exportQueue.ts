import pLimit, { type LimitFunction } from 'p-limit';

/** Each export holds a database connection or a child process, and phones need the rest. */
const MAX_CONCURRENT_EXPORT_COUNT = 3;

export type ExportQueue = LimitFunction;

export function createExportQueue(): ExportQueue {
  return pLimit(MAX_CONCURRENT_EXPORT_COUNT);
}
