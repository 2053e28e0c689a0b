import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { writeXlsx } from '../../src/spreadsheets/xlsx';
import { setUpServer } from '../support/setUpServer';
import {
  createEditedWorkbook,
  createImportFixture,
  createSheet,
  listErrors,
  postActivities,
  previewActivities,
} from './importRequests';

const server = await setUpServer();
const fixture = await createImportFixture(server);
const CLEAN_CSV =
  'Title,Start date,Planned hours,Latitude,Longitude\nForêt,2026-04-23,7.5,-1.295,36.82\n';
const SEMICOLON_CSV = CLEAN_CSV.replaceAll(',', ';');
const CLEAN_VALUES = {
  title: 'Forêt',
  description: '',
  location: '',
  startDate: '2026-04-23',
  plannedHours: 7.5,
  latitude: -1.295,
  longitude: 36.82,
};

async function listCodes(content, fields) {
  return (await listErrors(postActivities(fixture, content, fields))).map(
    ({ code }) => code,
  );
}

describe('CSV', () => {
  it.each([
    ['commas', CLEAN_CSV],
    [
      'a byte order mark and CRLF',
      `\uFEFF${CLEAN_CSV.replaceAll('\n', '\r\n')}`,
    ],
    ['semicolons', SEMICOLON_CSV],
    ['decimal commas', SEMICOLON_CSV.replaceAll('.', ',')],
    ['scientific notation', CLEAN_CSV.replace('-1.295', '-1.295E+00')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['a sep= line', `sep=;\n${SEMICOLON_CSV}`],
    ['title rows', `Plan, April, 2026\nTeam;Pump team\n\n${SEMICOLON_CSV}`],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,\n')],
    ['a repeated header', `${CLEAN_CSV}${CLEAN_CSV.split('\n')[0]}`],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    [
      'other header spellings',
      CLEAN_CSV.replace(
        /^.*/,
        ' TITRE *,start_date (YYYY-MM-DD),Horas Previstas,lat,خط الطول',
      ),
    ],
  ])('reads a file with %s', async (_description, content) => {
    expect(await previewActivities(fixture, content)).toEqual([CLEAN_VALUES]);
  });

  it.each([
    ['Windows-1252', Buffer.from(CLEAN_CSV, 'latin1'), 'not_utf8'],
    [
      'UTF-16',
      Buffer.from('Title,Start date\nDig,2026-03-01', 'utf16le'),
      'not_utf8',
    ],
    ['XLS', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'unreadable_file'],
    ['an empty file', '', 'no_rows'],
    ['a header without rows', 'Title,Start date\n', 'no_rows'],
    [
      'an unclosed quote',
      `${CLEAN_CSV}"Dig,2026-03-01\nFill,2026-03-02`,
      'unclosed_quote',
    ],
    ['a missing column', 'Title,Team\nDig,Pump team', 'missing_column'],
    [
      'two title columns',
      'Title,Titre,Start date\nDig,Creuser,2026-03-01',
      'duplicate_column',
    ],
  ])('refuses %s', async (_description, content, code) => {
    expect(await listCodes(content)).toEqual([code]);
  });

  it('asks for the date order when no row settles it', async () => {
    const content = 'Title,Start date\nDig,03/04/2026';
    expect(await listCodes(content)).toEqual(['ambiguous_date']);
    expect(
      await previewActivities(fixture, content, { dateOrder: 'dayFirst' }),
    ).toMatchObject([{ startDate: '2026-04-03' }]);
    expect(
      await previewActivities(fixture, content, { dateOrder: 'monthFirst' }),
    ).toMatchObject([{ startDate: '2026-03-04' }]);
  });
});

describe('XLSX', () => {
  const HEADERS = ['Title', 'Start date', 'Location'];
  const plan = createSheet(HEADERS, [
    ['Dig', '2026-03-04', 'North'],
    ['Fill', '2026-03-05', null],
  ]);
  const replaceLocationCell = cellXml =>
    createEditedWorkbook([plan], xml =>
      xml.replace(/<c r="C2".*?<\/c>/, cellXml),
    );

  it('reads date and number cells below a title, on the sheet with the headers', async () => {
    const content = await writeXlsx([
      createSheet(['Notes'], [['Read me']], { name: 'Notes' }),
      createSheet(
        CLEAN_CSV.split('\n')[0].split(','),
        [['Forêt', '2026-04-23', 7.5, -1.295, 36.82]],
        { headings: ['April plan'] },
      ),
    ]);
    expect(await previewActivities(fixture, content)).toEqual([CLEAN_VALUES]);
  });

  it('asks for the sheet when two have the headers', async () => {
    const content = await writeXlsx([
      plan,
      createSheet(HEADERS, [['Paint', '2026-05-01']], { name: 'May' }),
    ]);
    expect(await listCodes(content)).toEqual(['ambiguous_sheet']);
    expect(
      await previewActivities(fixture, content, { sheetName: 'May' }),
    ).toMatchObject([{ title: 'Paint' }]);
  });

  it('gives every row of a merged cell its value', async () => {
    const content = await createEditedWorkbook([plan], xml =>
      xml.replace(
        '</sheetData>',
        '$&<mergeCells><mergeCell ref="C2:C3"/></mergeCells>',
      ),
    );
    expect(await previewActivities(fixture, content)).toMatchObject([
      { location: 'North' },
      { location: 'North' },
    ]);
  });

  it.each([
    [
      'an error cell',
      '<c r="C2" t="e"><f>X1</f><v>#REF!</v></c>',
      'formula_error',
    ],
    [
      'a formula without a result',
      '<c r="C2"><f>X1</f><v/></c>',
      'uncalculated_formula',
    ],
    [
      'a value in the last cell of the sheet',
      '<c r="XFD1048576"><v>1</v></c>',
      'too_many_rows',
    ],
  ])('refuses %s', async (_description, cellXml, code) => {
    expect(await listCodes(await replaceLocationCell(cellXml))).toEqual([code]);
  });

  it('refuses more than 10 MB after decompression', async () => {
    const content = zipSync({
      'xl/sharedStrings.xml': new Uint8Array(11 * 1024 * 1024),
    });
    expect(await listCodes(content)).toEqual(['file_too_large']);
  });

  it('refuses a truncated workbook', async () => {
    expect(await listCodes((await writeXlsx([plan])).subarray(0, 900))).toEqual(
      ['unreadable_file'],
    );
  });

  it('reads its own empty template as having no rows', async () => {
    const { body } = await fixture.coordinator.client
      .get('/admin/imports/activities/template')
      .responseType('blob')
      .expect(200);
    expect(await listCodes(body)).toEqual(['no_rows']);
  });
});
