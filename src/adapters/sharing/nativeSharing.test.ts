import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeSharing } from './nativeSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareChunks(...chunks: number[][]) {
  const file = nativeSharing.createFile('export.zip', 'application/zip');
  for (const chunk of chunks) file.appendBytes(new Uint8Array(chunk));
  await file.openShareSheet();
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it('shares the appended bytes in order', async () => {
  const sharedFile = await shareChunks([1, 2], [3]);

  expect([...(await sharedFile.bytes())]).toEqual([1, 2, 3]);
});

it('deletes a file that was shared', async () => {
  const sharedFile = await shareChunks([1]);

  await nativeSharing.deleteFiles();

  expect(sharedFile.exists).toBe(false);
});
