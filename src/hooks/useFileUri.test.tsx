import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { connectToStubServer } from '@/services/sync/testing/stubServer';
import { renderWithSession } from '@/testing/renderWithSession';

import { useFileUri } from './useFileUri';

function DownloadStatus() {
  return <Text>{useFileUri('photo.jpg').status}</Text>;
}

it('downloads an unavailable file after the next successful sync', async () => {
  const { session, server } = await connectToStubServer();
  server.connectivity.setOnline(false);
  await renderWithSession(<DownloadStatus />, { session });
  await screen.findByText('error');

  server.connectivity.setOnline(true);
  await act(() => session.sync.synchronise());

  expect(await screen.findByText('success')).toBeOnTheScreen();
});
