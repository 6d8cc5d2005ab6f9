import { workbookOf } from '@furasira/test/workbooks';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readTable } from './read-table';

const COLUMNS = {
  name: { titles: ['Désignation'], required: true },
  price: { titles: ['Prix de vente', 'Prix'], required: true },
  date: { titles: ['Date'] },
} as const;

const read = (file: string | Buffer) => readTable(Buffer.from(file), COLUMNS);

async function workbookWithSheet(edit: (xml: string) => string) {
  const parts = unzipSync(
    await workbookOf([
      ['Désignation', 'Prix'],
      ['Doliprane', 1500],
    ]),
  );
  const sheet = 'xl/worksheets/sheet1.xml';
  return Buffer.from(zipSync({ ...parts, [sheet]: strToU8(edit(strFromU8(parts[sheet]!))) }, { level: 1 }));
}

test('a table reads the same in any encoding, separator, line ending and column order, under any title', async () => {
  const name = fc.stringMatching(/^[a-zéèœ’µ][a-zéèœ’;,"|/%]{0,12}$/);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ name, price: fc.constantFrom('1 500 F', '1500,00', '') }), { minLength: 1 }),
      fc.constantFrom('utf8', 'windows-1252', 'utf16le', 'utf16be'),
      fc.record({ delimiter: fc.constantFrom(';', ',', '\t'), newline: fc.constantFrom('\n', '\r\n', '\r') }),
      fc.subarray([['sep=;'], ['Stock, prix; au 14/04'], ['']]),
      fc.boolean(),
      async (rows, encoding, dialect, above, reversed) => {
        const grid = [
          [' DÉSIGNATION ', 'Lot', 'Prix de vente (F CFA)'],
          ...rows.map((row) => [row.name, 'A1', row.price]),
        ];
        const text = Papa.unparse(
          [...above, ...grid.map((cells) => (reversed ? cells.reverse() : cells))],
          dialect,
        );
        expect(await read(iconv.encode(text, encoding, { addBOM: true }))).toEqual(
          rows.map((row, index) => ({ ...row, date: '', line: above.length + index + 2 })),
        );
      },
    ),
  );
});

test('the selling price wins over other prices, and empty rows, totals and repeated headers are passed over', async () => {
  const header = 'Prix;Désignation;prix_vente';
  expect(
    await read(`${header}\n900;Advil;1200\n;;\n\n${header}\n700;Smecta;950\n---\n;Total général :;2150`),
  ).toMatchObject([
    { line: 2, price: '1200' },
    { line: 6, price: '950' },
  ]);
});

test('a workbook is read from the sheet that has the columns, as Excel shows it', async () => {
  const workbook = await workbookOf(
    [['Notes']],
    [
      ['Inventaire'],
      [],
      ['Date', 'Prix', 'Désignation'],
      [new Date('2027-04-14'), 1500 * 1.1, 'Aspégic'],
      [null, 1.125, 'Advil'],
    ],
  );
  expect(await read(workbook)).toEqual([
    { line: 4, date: '2027-04-14', price: '1650', name: 'Aspégic' },
    { line: 5, date: '', price: '1.1250', name: 'Advil' },
  ]);
});

test.each([
  ['nothing', '', 'table_empty', undefined],
  ['a header alone', 'Désignation;Prix\n', 'table_empty', undefined],
  ['a missing column', 'Désignation;Coût\na;1', 'table_column_missing', { column: 'Prix de vente' }],
  ['a column twice', 'Désignation;Prix;Prix\na;1;2', 'table_column_twice', { column: 'Prix de vente' }],
  ['an open quote', 'Désignation;Prix\na;1\n"b;2\nc;3', 'table_malformed', { line: 3 }],
  ['an unquoted separator', 'Désignation,Prix\na,1,500', 'table_malformed', { line: 2 }],
  ['a huge cell', `Désignation;Prix\n${'a'.repeat(4001)};1`, 'table_cell_too_long', { line: 2 }],
  ['another kind of file', '\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'table_unreadable', undefined],
  ['a workbook cut short', 'PK\x03\x04abc', 'table_unreadable', undefined],
])('%s is refused with its cause', async (_, file, code, details) => {
  await expect(read(file)).rejects.toMatchObject({ code, details });
});

test('50,000 rows are read, and one more is refused', async () => {
  const file = (rows: number) => `Désignation;Prix\n${'a;1\n'.repeat(rows)}`;
  expect(await read(file(50_000))).toHaveLength(50_000);
  await expect(read(file(50_001))).rejects.toMatchObject({
    code: 'table_too_long',
    details: { limit: 50_000 },
  });
});

test('a small workbook that would fill the memory is refused', async () => {
  const padded = await workbookWithSheet((xml) => xml + ' '.repeat(65_000_000));
  await expect(read(padded)).rejects.toMatchObject({ code: 'table_too_heavy' });

  const lastCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  const vast = await workbookWithSheet((xml) => xml.replace('</sheetData>', lastCell));
  await expect(read(vast)).rejects.toMatchObject({ code: 'table_too_heavy' });
});
