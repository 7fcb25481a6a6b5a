import { act, screen } from '@testing-library/react-native';
import { AppState, Text, View, type AppStateStatus } from 'react-native';

import { useFileUri } from '@/hooks/useFileUri';
import { connectToStubServer } from '@/services/sync/testing/stubServer';
import { createTestAssessment } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

const addAppStateListener = jest.mocked(AppState.addEventListener);

async function changeAppState(appState: AppStateStatus) {
  await act(async () =>
    addAppStateListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
}

beforeEach(() => addAppStateListener.mockClear());

it('requests a sync when the app returns to the foreground', async () => {
  const { session } = await renderWithSession(<View />);
  const requestSync = jest.spyOn(session.sync, 'requestSync');

  await changeAppState('active');

  expect(requestSync).toHaveBeenCalled();
});

it('retries a failed draft save when the app goes to the background', async () => {
  const { session, draft, storage } = await connectToStubServer({ draft: createTestAssessment() });
  await renderWithSession(<View />, { session });
  storage.terminateAfterWrites(0);
  draft.editInputs((assessment) => ({ ...assessment, heightM: 21 }));
  await expect(draft.flush()).rejects.toThrow();
  storage.cancelTermination();

  await changeAppState('background');

  expect(draft.state.getState().saveState).toBe('saved');
});

it('downloads an unavailable file after the next successful sync', async () => {
  const DownloadStatus = () => <Text>{useFileUri('photo.jpg').status}</Text>;
  const { session, server } = await connectToStubServer();
  server.connectivity.setOnline(false);
  await renderWithSession(<DownloadStatus />, { session });
  await screen.findByText('error');

  server.connectivity.setOnline(true);
  await act(() => session.sync.synchronise());

  expect(await screen.findByText('success')).toBeOnTheScreen();
});
