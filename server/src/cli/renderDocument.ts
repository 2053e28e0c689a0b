import type { DocumentJob } from '../documents/renderDocument';
import { writeXlsx } from '../spreadsheets/xlsx';

async function runJob(job: DocumentJob): Promise<Buffer> {
  if (job.type === 'xlsx') {
    return writeXlsx(job.sheets);
  }
  const { renderReport } = await import('../modules/reports/pdf/renderReport');
  return renderReport(job.report);
}

// The server forks this file, sends one job and ends the process when it has the answer.
process.once('message', async (job: DocumentJob) => {
  process.send?.(await runJob(job));
});
