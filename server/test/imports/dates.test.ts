import { describe, expect, it } from 'vitest';
import { createDateParser } from '../../src/modules/imports/dates';

function parseColumn(cells, order) {
  return cells
    .map(createDateParser(cells, order))
    .map(result => result.code ?? result);
}

describe('createDateParser', () => {
  it.each([
    '2026-04-23',
    '2026/4/23',
    '20260423',
    '2026-04-23 08:30',
    '2026-04-23T00:00:00.000Z',
    '23/04/2026',
    '4/23/26',
    '4/23/2026 12:00:00 AM',
    '23-Apr-26',
    'Thursday, April 23rd, 2026',
    '23 avril 2026',
    '23 de abril de 2026',
    '٢٣ أبريل ٢٠٢٦',
    '٢٣/٠٤/٢٠٢٦',
    new Date('2026-04-23T23:30:00Z'),
  ])('reads %s', cell => {
    expect(parseColumn([cell])).toEqual(['2026-04-23']);
  });

  it.each([
    '2026-02-30',
    '31/04/2026',
    '26-04-23',
    'April 2026',
    '23/04',
    46135,
    '2026-04-23T23:00:00-05:00',
    'soon',
  ])('refuses %s', cell => {
    expect(parseColumn([cell])).toEqual(['invalid_date']);
  });

  it('refuses a date whose two-digit year may come first', () => {
    expect(parseColumn(['26/04/23'])).toEqual(['ambiguous_year']);
  });

  it('takes the position of a two-digit year from another row', () => {
    expect(parseColumn(['23.4.26', '3.5.26'])).toEqual([
      '2026-04-23',
      '2026-05-03',
    ]);
  });

  it('takes the order from a later row', () => {
    expect(parseColumn(['03/04/2026', '04/23/2026'])).toEqual([
      '2026-03-04',
      '2026-04-23',
    ]);
  });

  it('needs no order when day and month are equal', () => {
    expect(parseColumn(['04/04/2026'])).toEqual(['2026-04-04']);
  });

  it('refuses rows in opposite orders', () => {
    expect(parseColumn(['23/04/2026', '04/23/2026'])).toEqual([
      '2026-04-23',
      'mixed_date_order',
    ]);
  });

  it('refuses a column that Excel converted only in part', () => {
    expect(parseColumn([new Date('2026-03-04'), '23/04/2026'])).toEqual([
      '2026-03-04',
      'mixed_date_cells',
    ]);
  });
});
