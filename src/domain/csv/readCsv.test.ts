import { runTaskSync } from '@/domain/task';

import { readCsvRows } from './readCsv';

function readRows(text: string) {
  const rows: string[][] = [];
  const handlers = {
    onRow: (cells: string[]) => rows.push(cells),
    createQuoteError: (rowNumber: number) => new Error(`quote in row ${rowNumber}`),
  };
  runTaskSync(readCsvRows(text, { delimiter: ',', headerRowNumber: 0 }, handlers));
  return rows;
}

it('keeps quoted line breaks inside their cells across batches', () => {
  const text = Array(3000).fill('1,"first line\nsecond"').join('\n');

  expect(readRows(text)).toEqual(Array(3000).fill(['1', 'first line\nsecond']));
});

it('reads each row once when only some batches contain quotes', () => {
  const rows = Array.from({ length: 12_000 }, (_, index) => [`${index}`, 'note']);
  const text = rows.join('\n').replace('\n5000,note', '\n5000,"note"');

  expect(readRows(text)).toEqual(rows);
});
