import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { resolveServerPath } from '../../src/paths';

function getCommandLine(name, environment, options = []) {
  return [
    process.execPath,
    ['--import', 'tsx', `src/cli/${name}.ts`, ...options],
    {
      cwd: resolveServerPath(''),
      env: { PATH: process.env.PATH, ...environment },
    },
  ];
}

/** Resolves to `{code, stdout, stderr}`, also when the command fails. */
export function runCli(name, environment, options = []) {
  return promisify(execFile)(
    ...getCommandLine(name, environment, options),
  ).then(
    output => ({ code: 0, ...output }),
    ({ code, stdout, stderr }) => ({ code, stdout, stderr }),
  );
}

/** Starts an operating-system process on the database and media directory of `server`, until the test ends. */
export async function spawnServer(server, environment = {}) {
  const { databaseUrl, mediaDirectory } = server.context.config;
  const child = spawn(
    ...getCommandLine('start', {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    }),
  );
  child.stderr.pipe(process.stderr);
  const exit = once(child, 'exit');
  async function stopProcess(signal) {
    child.kill(signal);
    return (await exit)[0];
  }
  onTestFinished(() => stopProcess('SIGKILL'));
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      line =>
        line.includes('Server is listening') && resolve(JSON.parse(line).port),
    );
    exit.then(([code]) =>
      reject(new Error(`The server process exited with code ${code}`)),
    );
  });
  return {
    url: `http://127.0.0.1:${port}`,
    context: server.context,
    stop: stopProcess,
  };
}

/** The same signed-in phone, sending its requests to `url`. */
export function redirectPhone(phone, { url }) {
  return {
    ...phone,
    client: supertest.agent(url).auth(phone.accessToken, { type: 'bearer' }),
  };
}
