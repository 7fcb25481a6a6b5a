import { File, Paths } from 'expo-file-system';

import { nativeSharing } from '@/adapters/sharing/nativeSharing';

import { nativeFiles } from './nativeFiles';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'export' }));

afterEach(() => jest.restoreAllMocks());

it('writes into a new directory and leaves no temporary file', async () => {
  await nativeFiles.writeFile('written/tomogram.csv', 'x_m,y_m');

  expect(await nativeFiles.listFiles('written')).toEqual(['tomogram.csv']);
  expect(await nativeFiles.readText('written/tomogram.csv')).toBe('x_m,y_m');
});

it('does not expose a download that was interrupted', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    (destination as File).write('the first half');
    throw new Error('connection lost');
  });

  await expect(
    nativeFiles.downloadFile('downloaded/scan.ply', { url: 'https://api.test', headers: {} }),
  ).rejects.toThrow('connection lost');

  expect(await nativeFiles.hasFile('downloaded/scan.ply')).toBe(false);
});

it('deletes a shared export from the cache directory', async () => {
  nativeSharing.createFile('trees.zip', 'application/zip');

  await nativeFiles.deleteCachedFiles();

  expect(Paths.cache.list()).toEqual([]);
});
