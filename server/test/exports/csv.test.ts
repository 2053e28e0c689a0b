import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { generateCsv } from '../../src/spreadsheets/csv';
import {
  escapeFormulas,
  unescapeFormulas,
} from '../../src/spreadsheets/formulaEscape';

// csv-stringify does not escape a formula after a separator.
const textArbitrary = fc
  .string({
    unit: fc.constantFrom(...'a é,;"\'\r\n\t=+-@＝＋－＠م'),
  })
  .filter(text => !/[;\t\r\n]"*[=＝]/.test(text));
const cellArbitrary = fc.oneof(
  textArbitrary,
  fc.double({ noNaN: true }),
  fc.constant(null),
);

it('writes what csv-stringify writes with its formula escaping', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cellArbitrary, cellArbitrary)),
      async rows => {
        let csv = '';
        for await (const chunk of generateCsv(
          [{ header: 'A' }, { header: 'B' }],
          [rows],
        )) {
          csv += chunk;
        }
        expect(csv).toBe(
          stringify([['A', 'B'], ...rows], {
            bom: true,
            escape_formulas: true,
            record_delimiter: 'windows',
            quote_record_delimiter: true,
            quoted_match: /[;\t]/,
          }),
        );
      },
    ),
  );
});

it.each([
  ['=> done', "'=> done"],
  ['Done;=1+1', "Done;'=1+1"],
  ['Done;"=1+1', 'Done;\'"=1+1'],
  ['Done\n+SUM(A1)', "Done\n'+SUM(A1)"],
  ['Done\r\n-cmd|x', "Done\r\n'-cmd|x"],
  ['Done:\n- pump (north)\n- tank', 'Done:\n- pump (north)\n- tank'],
  ["'t Zand", "'t Zand"],
])('escapes %j as %j, reversibly', (text, expected) => {
  expect(escapeFormulas(text)).toBe(expected);
  expect(unescapeFormulas(expected)).toBe(text);
});
