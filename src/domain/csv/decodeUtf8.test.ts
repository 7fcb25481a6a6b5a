import { runTaskSync } from '@/domain/task';

import { decodeUtf8 } from './decodeUtf8';

it('yields at least once for each 100 kB', () => {
  const progressValues = [...decodeUtf8(Buffer.alloc(1_000_000, 'a'))];

  expect(progressValues.length).toBeGreaterThanOrEqual(10);
});

it('decodes a character whose bytes lie in two chunks', () => {
  const text = '€'.repeat(50_000);

  expect(runTaskSync(decodeUtf8(Buffer.from(text)))).toBe(text);
});

it('replaces each accented letter of a Windows-1252 file, including its last byte', () => {
  const bytes = Buffer.from('Chêne pédonculé', 'latin1');

  expect(runTaskSync(decodeUtf8(bytes))).toBe('Ch\ufffdne p\ufffddoncul\ufffd');
});
