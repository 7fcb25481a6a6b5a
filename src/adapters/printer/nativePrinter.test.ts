import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { nativePrinter } from './nativePrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PDF_BYTES = Uint8Array.of(0x25, 0x50);
const pdfFile = new File(Paths.cache, 'report.pdf');

function printDocument() {
  pdfFile.write(PDF_BYTES);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: pdfFile.uri, numberOfPages: 1 });
  return nativePrinter.printDocument('<p>T-001</p>');
}

it('returns the bytes of the PDF', async () => {
  expect((await printDocument()).bytes).toEqual(PDF_BYTES);
});

it('deletes the temporary PDF', async () => {
  await printDocument();

  expect(pdfFile.exists).toBe(false);
});

it('inlines a photo as a data URI', async () => {
  const photoFile = new File(Paths.document, 'photo.jpg');
  photoFile.write(Uint8Array.of(0xff, 0xd8, 0xff));

  expect(await nativePrinter.inlinePhoto(photoFile.uri)).toBe('data:image/jpeg;base64,/9j/');
});
