import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { generateCsv } from '../../src/spreadsheets/csv';

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'a é,;"\'\r\n\t=+-@＝＋－＠م'),
});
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
