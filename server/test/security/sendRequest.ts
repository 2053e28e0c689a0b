import { request as createHttpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';

const BOUNDARY = 'test-boundary';

function toText(value) {
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** A `Buffer` is escaped byte by byte, so that a test can send invalid UTF-8. */
function encodeComponent(value) {
  return Buffer.isBuffer(value)
    ? value.toString('hex').replace(/../g, '%$&')
    : encodeURIComponent(toText(value).toWellFormed());
}

function encodeForm(form) {
  const parts = Object.entries(form ?? {})
    .filter(([, value]) => value !== undefined)
    .sort(
      ([, first], [, second]) =>
        Buffer.isBuffer(first) - Buffer.isBuffer(second),
    )
    .flatMap(([name, value]) => [
      `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`,
      ...(Buffer.isBuffer(value)
        ? ['; filename="file.csv"\r\n\r\n', value]
        : ['\r\n\r\n', toText(value)]),
      '\r\n',
    ]);
  return Buffer.concat(
    [...parts, `--${BOUNDARY}--\r\n`].map(part => Buffer.from(part)),
  );
}

/** Turns the request's `body` or `form` into `content`, the bytes that are sent. */
export function encodeRequest({ body, form, ...request }) {
  if (body === undefined && form === undefined) {
    return request;
  }
  const [type, content] =
    form === undefined
      ? ['application/json', Buffer.from(JSON.stringify(body))]
      : [`multipart/form-data; boundary=${BOUNDARY}`, encodeForm(form)];
  return {
    ...request,
    content,
    headers: { 'Content-Type': type, ...request.headers },
  };
}

function encodeHeaders({ uploadId, headers = {}, content = '' }) {
  const entries = Object.entries({
    'Content-Length': content.length,
    'Upload-Metadata':
      uploadId &&
      `attachmentId ${Buffer.from(toText(uploadId)).toString('base64')}`,
    ...headers,
  }).filter(([, value]) => value !== undefined);
  // Node refuses to send other characters in a header.
  return Object.fromEntries(
    entries.map(([name, value]) => [
      name,
      toText(value).replace(/[^ -~]/g, '\xff'),
    ]),
  );
}

function decodeContent(content, type = '') {
  return type.includes('spreadsheetml')
    ? Object.values(unzipSync(content))
        .map(file => strFromU8(file))
        .join()
    : content.toString();
}

/** Sends `{params, query, headers, uploadId}` with one of `body`, `form` and `content`. Resolves to `{status, text}`. */
export async function sendRequest(server, route, credentials, request) {
  const [method, template] = route.split(' ');
  const { params = {}, query = {}, ...message } = encodeRequest(request);
  const search = Object.entries(query).flatMap(([name, values]) =>
    [values]
      .flat()
      .filter(value => value !== undefined)
      .map(value => `${name}=${encodeComponent(value)}`),
  );
  const pathname = template.replace(/\{(\w+)\}/g, (_, name) =>
    encodeComponent(params[name]),
  );
  const options = {
    method,
    path: `${pathname}?${search.join('&')}`,
    headers: { ...credentials, ...encodeHeaders(message) },
  };
  const response = await new Promise((resolve, reject) => {
    createHttpRequest(server.url, options, resolve)
      .on('error', reject)
      .end(message.content);
  });
  return {
    status: response.statusCode,
    text: decodeContent(
      await buffer(response),
      response.headers['content-type'],
    ),
  };
}
