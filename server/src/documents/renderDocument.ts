import { fork } from 'node:child_process';
import type { ProjectReport } from '../modules/reports/projectReportService';
import { resolveServerPath } from '../paths';
import type { Sheet } from '../spreadsheets/types';

const RENDER_TIMEOUT_MS = 120_000;

export type DocumentJob =
  { type: 'xlsx'; sheets: Sheet[] } | { type: 'pdf'; report: ProjectReport };

function getEntryPoint() {
  return import.meta.url.endsWith('.ts')
    ? { path: 'src/cli/renderDocument.ts', execArgv: ['--import', 'tsx'] }
    : { path: 'dist/renderDocument.js', execArgv: [] };
}

/** Layout is seconds of synchronous work, so a child process does it while the server keeps answering. */
export function renderDocument(
  job: DocumentJob,
  signal: AbortSignal,
): Promise<Buffer> {
  const { path, execArgv } = getEntryPoint();
  const child = fork(resolveServerPath(path), {
    cwd: resolveServerPath('.'),
    serialization: 'advanced',
    timeout: RENDER_TIMEOUT_MS,
    execArgv,
    signal,
  });
  return new Promise<Buffer>((resolve, reject) => {
    child.once('message', resolve);
    child.on('error', reject);
    child.once('close', (code, exitSignal) =>
      reject(
        new Error(
          `Rendering ${job.type} ended without a document: ${exitSignal ?? `exit code ${code}`}`,
        ),
      ),
    );
    child.send(job);
  }).finally(() => child.kill());
}
