import fc from 'fast-check';

function nestValue(depth) {
  return depth === 0 ? 'a' : [nestValue(depth - 1)];
}

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udfffb',
    '\uffff',
    '\u202e',
    '\u0301',
    '\r\n',
    '\x0b',
  ],
  ...[
    '%',
    '\\',
    "'",
    '"',
    '{',
    '$1',
    '../..',
    '=1+1',
    '<a>&b;',
    '__proto__',
    'constructor',
  ],
  ...[
    'a'.repeat(3000),
    '😀'.repeat(99),
    '\ufdfa'.repeat(199),
    'null',
    'NaN',
    'Infinity',
    '1e999',
    '0x10',
  ],
  '00000000-0000-0000-0000-000000000000',
];
const DATES = [
  '0000-01-01',
  '0001-01-01',
  '0099-12-31',
  '1900-01-01',
  '2026-02-30',
  '2026-13-01',
  '2999-12-31',
  '9999-12-31',
  '+275760-09-13',
];
const TIMES = [
  'T00:00:00Z',
  'T24:00:00Z',
  'T23:59:60Z',
  'T23:59:59.9999999999-15:59',
  'T00:00:00+23:59',
];
const NUMBERS = [
  0,
  -1,
  0.5,
  1e-320,
  1e-50,
  32_768,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31),
  2 ** 53,
  1e21,
  1e308,
  -1e308,
];
const WRONG_TYPES = [
  ...[undefined, null, true, [], {}, [null], ['a', 'b'], Array(600).fill(1)],
  ...[
    { '\0': 'a' },
    { en: '\0' },
    { '\ud800': 1 },
    { toString: 1 },
    JSON.parse('{"__proto__":{"a":1}}'),
  ],
  ...[nestValue(15), nestValue(200), Buffer.from([0xed, 0xa0, 0x80, 0xff])],
];

/** Values that are invalid, or valid at the edge of what JavaScript and PostgreSQL represent. */
const MALFORMED_VALUES = [
  ...TEXTS,
  ...DATES,
  ...['0000-01', '0001-01', '2026-13', '9999-12'],
  ...['0000-01-01', '1900-01-01', '2026-02-30', '2999-12-31'].flatMap(date =>
    TIMES.map(time => date + time),
  ),
  ...NUMBERS,
  ...WRONG_TYPES,
];

/** Up to `valueCount` distinct listed values, and one arbitrary JSON value. */
export function createMalformedValues(valueCount) {
  const length = Math.min(valueCount, MALFORMED_VALUES.length);
  return fc
    .tuple(
      fc.shuffledSubarray(MALFORMED_VALUES, {
        minLength: length,
        maxLength: length,
      }),
      fc.jsonValue({ stringUnit: 'binary' }),
    )
    .map(([listedValues, jsonValue]) => [...listedValues, jsonValue]);
}

const MALFORMED_HEADERS = [
  { 'Content-Type': undefined },
  { 'Content-Type': ';' },
  { 'Content-Type': 'application/json; charset=utf-7' },
  { 'Content-Type': 'application/json; charset=none' },
  { 'Content-Type': 'application/xml' },
  { 'Content-Type': 'application/x-www-form-urlencoded' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=other' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'br' },
  { 'Content-Encoding': 'none' },
  { Accept: ';q=' },
  { Cookie: 'waypost_session=%E0%00; =', Authorization: 'Bearer \xff' },
];

function insertBytes(content, index, bytes) {
  return Buffer.concat([
    content.subarray(0, index),
    Buffer.from(bytes),
    content.subarray(index),
  ]);
}

/** Arbitrary damage to an encoded request: a truncated or corrupted body, or a header that misdescribes it. */
export function createDamagedRequest({
  content = Buffer.from('{}'),
  ...request
}) {
  const index = fc.noBias(fc.nat(content.length));
  const bytes = fc.oneof(
    fc.constantFrom(...TEXTS, 'e999', '[', '[99999999]'),
    fc.uint8Array(),
  );
  return fc
    .oneof(
      index.map(length => ({ content: content.subarray(0, length) })),
      fc
        .tuple(index, bytes)
        .map(insertion => ({ content: insertBytes(content, ...insertion) })),
      fc.constantFrom(...MALFORMED_HEADERS).map(headers => ({
        content,
        headers: { ...request.headers, ...headers },
      })),
    )
    .map(damage => ({ ...request, ...damage }));
}
