import { File, Paths } from 'expo-file-system';

import { nativeFiles } from './nativeFiles';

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

it("deletes the document picker's cached copies", async () => {
  const copy = new File(Paths.cache, 'DocumentPicker', 'survey.csv');
  copy.create({ intermediates: true });

  await nativeFiles.deleteCachedFiles();

  expect(copy.exists).toBe(false);
});
