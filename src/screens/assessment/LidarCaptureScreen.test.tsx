import { act, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { DepthFusion } from '@/domain/capture/depthFusion';
import { createSightings } from '@/domain/capture/testing/walks';
import { LidarCheckpoint } from '@/services/capture/lidarCheckpoint';
import { pressButton } from '@/testing/controls';
import { createTestAssessment } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import { createTestSession } from '@/testing/testSession';
import { createSimulatedDepthScanner } from '@dev/standIns/depthScanner/simulatedDepthScanner';

import { LidarCaptureScreen } from './LidarCaptureScreen';

jest.mock('@react-three/fiber', () => jest.requireActual('@react-three/fiber/native'));
jest.mock('expo-keep-awake');

/** Opens the screen on a saved walk round half of the trunk. */
async function renderHalfRing() {
  const draft = createTestAssessment();
  const session = await createTestSession({ draft });
  const checkpoint = new LidarCheckpoint(session, draft.id);
  await checkpoint.writeFusion(new DepthFusion(createSightings(range(0, 140, 10))));
  await checkpoint.writeWorldMap(Uint8Array.of(1));
  const depthScanner = {
    ...createSimulatedDepthScanner(),
    startSession: () => ({ exportWorldMap: async () => null, stop: jest.fn() }),
  };
  const rendered = await renderWithSession(<LidarCaptureScreen />, {
    session,
    adapters: { depthScanner },
  });
  await screen.findByLabelText('50% of the trunk scanned', {}, { timeout: 20_000 });
  return rendered;
}

it('refuses to finish half a ring', async () => {
  const { onNavigate } = await renderHalfRing();

  await pressButton('Finish scan');

  expect(await screen.findByText('The ring is not closed')).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});

it('pauses when the app is interrupted', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  await renderHalfRing();
  await pressButton('Resume');

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('inactive')));

  expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
});

it('keeps the screen awake', async () => {
  await renderHalfRing();

  expect(useKeepAwake).toHaveBeenCalled();
});
