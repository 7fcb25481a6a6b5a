import { runTaskSync } from '@/domain/task';

import { parseTreeTable } from './parseTreeTable';

function parseText(text: string) {
  return runTaskSync(parseTreeTable(text));
}

function createFileText(rowCount: number) {
  return `tag,lat,lon\n${'T,52,-1\n'.repeat(rowCount)}`;
}

it.each([
  ['a byte order mark and CRLF', '\ufefftag,lat,lon\r\nT-1,52,-1\r\n'],
  ['mixed line endings', 'tag,lat,lon\r\nT-1,52,-1\n'],
  ['semicolons', 'tag;lat;lon\nT-1;52;-1'],
  ['tabs', 'tag\tlat\tlon\nT-1\t52\t-1'],
  ['a separator hint', 'sep=;\ntag;lat;lon\nT-1;52;-1'],
  ['title rows', 'Survey, north, south, east, 2027\n\ntag;lat;lon\nT-1;52;-1'],
  ['empty rows', 'tag,lat,lon\n,,\nT-1,52,-1\n\n , ,\n'],
])('reads a file with %s', (_, text) => {
  expect(parseText(text)).toMatchObject({
    headers: ['tag', 'lat', 'lon'],
    rows: [{ cells: ['T-1', '52', '-1'] }],
  });
});

it('keeps decimal commas inside their cells', () => {
  expect(parseText('Nr;Breite;Länge\n1;52,6;-1,1').rows[0].cells).toEqual(['1', '52,6', '-1,1']);
});

it('keeps the first row of a file without a header', () => {
  expect(parseText('T-1,52,-1\nT-2,52,-1')).toMatchObject({
    headers: ['Column 1', 'Column 2', 'Column 3'],
    rows: [{ rowNumber: 1 }, { rowNumber: 2 }],
  });
});

it('keeps the first row of a file without a header whose coordinates have minutes', () => {
  expect(parseText('T-1,52°38′N,1°08′W\nT-2,52°39′N,1°08′W').rows).toHaveLength(2);
});

it('does not take a data row that reads "Park" and "No" for the header', () => {
  const text = 'Asset,GPS N,GPS E,Setting,TPO\nT-1,52.6,-1.1,Verge,Yes\nT-2,52.7,-1.1,Park,No';
  expect(parseText(text).rows).toHaveLength(2);
});

it('numbers rows as a spreadsheet does, counting empty rows but not breaks inside a cell', () => {
  const { rows } = parseText('tag,notes\nT-1,"two\nlines"\n\nT-2,');
  expect(rows.map((row) => row.rowNumber)).toEqual([2, 4]);
});

it('reads 50,000 rows', () => {
  expect(parseText(createFileText(50_000)).rows.at(-1)).toEqual({
    rowNumber: 50_001,
    cells: ['T', '52', '-1'],
  });
});

it.each([
  ['50,001 rows', createFileText(50_001), 'tooManyRows'],
  ['an empty file', '', 'noRows'],
  ['a header alone', createFileText(0), 'noRows'],
  ['a workbook', 'PK\x03\x04\x14\0', 'notUtf8'],
])('refuses %s', (_, text, code) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ code }));
});

it('names the row of a quote that would swallow the rows after it', () => {
  const text = `${createFileText(1500)}"T,52,-1\nT,52,-1\n`;
  expect(() => parseText(text)).toThrow(
    expect.objectContaining({ code: 'strayQuote', rowNumber: 1502 }),
  );
});
