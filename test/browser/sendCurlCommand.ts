import { parseArgs } from 'node:util';

const SHELL_WORD = /'([^']*)'|"([^"]*)"|(\S+)/g;

/** As in a POSIX shell, a variable is not expanded between single quotes. */
function splitShellWords(command, variables) {
  return [...command.replaceAll('\\\n', '').matchAll(SHELL_WORD)].map(
    ([, literal, quoted, bare]) =>
      literal ??
      (quoted ?? bare).replace(/\$(\w+)/g, (_, name) => variables[name] ?? ''),
  );
}

/** Sends the request that curl would send for `command`. Throws on any option but `-H` and `-d`. */
export function sendCurlCommand(command, variables) {
  const { values, positionals } = parseArgs({
    args: splitShellWords(command, variables),
    allowPositionals: true,
    options: {
      header: { type: 'string', short: 'H', multiple: true },
      data: { type: 'string', short: 'd' },
    },
  });
  if (positionals.length !== 2 || positionals[0] !== 'curl') {
    throw new Error(`command must be curl with one URL, got: ${command}`);
  }
  return fetch(positionals[1], {
    method: values.data === undefined ? 'GET' : 'POST',
    headers: Object.fromEntries(
      (values.header ?? []).map(header => header.split(': ')),
    ),
    body: values.data,
  });
}
