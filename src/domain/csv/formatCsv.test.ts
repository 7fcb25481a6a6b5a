import { formatCsv } from './formatCsv';

function formatCell(value: string | number | null) {
  return formatCsv([{ header: 'value', getValue: () => value }], [{}]).split('\r\n')[1];
}

it('starts with a byte order mark and the headers', () => {
  expect(formatCsv([{ header: 'tag', getValue: String }], ['Ü1'])).toBe('\ufefftag\r\nÜ1\r\n');
});

it.each(['=1+1', '+44 116', '-cavity', '@base', '=A1\nsecond line'])('keeps %j as text', (text) => {
  expect(formatCell(text)).toBe(`"'${text}"`);
});

it('keeps a negative number a number', () => {
  expect(formatCell(-1.1339)).toBe('-1.1339');
});

it('writes null as an empty cell', () => {
  expect(formatCell(null)).toBe('');
});
