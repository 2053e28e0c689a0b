import type { PreviewRow } from './schemas';

export interface ImportPlan {
  rows: PreviewRow[];
  /** Inserts the rows that are not skipped. Valid only while no reader has reported a problem. */
  insertRows: () => Promise<{ id: string; name: string }[]>;
}
