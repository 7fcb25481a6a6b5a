import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { nativeDocumentPicker } from './nativeDocumentPicker';

jest.mock('expo-document-picker');

function pickDocument(name: string, content: string | Uint8Array) {
  const copy = new File(Paths.cache, 'generated-name');
  copy.write(content);
  const asset = { name, uri: copy.uri, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return nativeDocumentPicker.pickDocument();
}

it('reports the original name, and a size even if the provider gives none', async () => {
  expect(await pickDocument('survey.csv', 'tag,lat')).toMatchObject({
    name: 'survey.csv',
    sizeBytes: 7,
  });
});

it('reads the bytes of the copy in the cache directory, in any encoding', async () => {
  const bytes = Uint8Array.from(Buffer.from('Chêne', 'latin1'));

  const document = await pickDocument('survey.csv', bytes);

  expect(await document?.readBytes()).toEqual(bytes);
});

it('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});
