import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as wait } from 'node:timers/promises';
import { promisify } from 'node:util';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;
const TSX_CLI_PATH = 'node_modules/tsx/dist/cli.mjs';

export async function assertPortIsFree(port: number): Promise<void> {
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, then run npm run dev again.`,
    );
  });
  await once(probe.close(), 'close');
}

/** Runs a Node script that ends when this process does. Its own end stops this process too. */
export function startProcess(
  scriptArguments: string[],
  options: { cwd?: string; env?: NodeJS.ProcessEnv } = {},
): void {
  const child = spawn(process.execPath, scriptArguments, {
    ...options,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => child.kill());
  child.on('exit', exitCode => process.exit(exitCode ?? 0));
}

export function startServerProcess(env: NodeJS.ProcessEnv): void {
  startProcess(
    [TSX_CLI_PATH, 'watch', '--clear-screen=false', 'src/cli/start.ts'],
    { cwd: 'server', env },
  );
}

/** Resolves to the command's standard output. */
export async function runServerCommand(
  name: string,
  commandArguments: string[],
  env: NodeJS.ProcessEnv,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [TSX_CLI_PATH, `src/cli/${name}.ts`, ...commandArguments],
    { cwd: 'server', env },
  );
  return stdout;
}

export async function waitUntilReachable(url: string): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
    }
    await wait(POLL_INTERVAL_MS);
  }
}
