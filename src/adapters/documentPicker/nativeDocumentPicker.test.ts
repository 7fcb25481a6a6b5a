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

it('reads the copy in the cache directory', async () => {
  const document = await pickDocument('survey.csv', 'tag,lat');

  expect(await document?.readText()).toBe('tag,lat');
});

it('decodes a Windows-1252 file, which File.text rejects on iOS', async () => {
  jest.spyOn(File.prototype, 'text').mockRejectedValue(new Error('unknown string encoding'));

  const document = await pickDocument(
    'survey.csv',
    Uint8Array.from(Buffer.from('Chêne', 'latin1')),
  );

  expect(await document?.readText()).toBe('Ch\ufffdne');
});

it('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});
