import { connectToStubServer } from '@/services/sync/testing/stubServer';

import { FileUnavailableError } from './fileStore';

it('downloads a missing file once for concurrent readers', async () => {
  const { files, server } = await connectToStubServer();
  server.answerRequest.mockResolvedValue(Buffer.from('x_m,y_m'));

  const texts = await Promise.all([files.readText('a.csv'), files.readText('a.csv')]);

  expect(texts).toEqual(['x_m,y_m', 'x_m,y_m']);
  expect(server.answerRequest).toHaveBeenCalledTimes(1);
});

it('reads a local file while offline', async () => {
  const { files, server } = await connectToStubServer({ files: { 'a.csv': 'x_m,y_m' } });
  server.connectivity.setOnline(false);

  expect(await files.readText('a.csv')).toBe('x_m,y_m');
});

it('reports a missing file as unavailable while offline', async () => {
  const { files, server } = await connectToStubServer();
  server.connectivity.setOnline(false);

  await expect(files.readText('a.csv')).rejects.toThrow(FileUnavailableError);
});
