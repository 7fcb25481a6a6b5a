import type { DepthSessionOptions } from '@/adapters/depthScanner/depthScannerAdapter';
import { COARSE_WIDTH_PX, listViewpoints } from '@/domain/capture/testing/walks';
import { createTestAssessment } from '@/testing/records';
import { createTestEnvironment, createTestSession } from '@/testing/testSession';
import { renderDepthFrame } from '@dev/generators/renderDepthFrame';
import { createTrunkShape } from '@dev/generators/trunkShape';

import { LidarCheckpoint } from './lidarCheckpoint';
import { openLidarRecorder } from './lidarRecorder';

const DRAFT = createTestAssessment();
const WORLD_MAP = Uint8Array.of(7);
/** From 0 s to 5 s. */
const FRAMES = listViewpoints(90).map((viewpoint) =>
  renderDepthFrame(createTrunkShape(), viewpoint, COARSE_WIDTH_PX),
);

/** Starts the app on the device `environment` and opens the scanner. */
async function openScanner(
  environment = createTestEnvironment(),
  worldMap: Uint8Array | null = WORLD_MAP,
) {
  const session = await createTestSession({ draft: DRAFT }, environment);
  const checkpoint = new LidarCheckpoint(session, DRAFT.id);
  const recorder = await openLidarRecorder(checkpoint);
  const startSession = jest.fn((_: DepthSessionOptions) => ({
    exportWorldMap: async () => worldMap,
    stop: jest.fn(),
  }));
  recorder.connectScanner({ startSession, isSupported: () => true, DepthPreview: () => null });
  const [sensor] = startSession.mock.calls[0];
  sensor.onTrackingChange('normal');

  async function scanFrames() {
    recorder.resumeScan();
    FRAMES.forEach(sensor.onFrame);
    await new Promise((resolve) => setTimeout(resolve));
  }
  return { recorder, checkpoint, sensor, scanFrames };
}

it('fuses no frames while paused', async () => {
  const { recorder, sensor } = await openScanner();
  recorder.resumeScan();
  await recorder.pauseScan();

  sensor.onFrame(FRAMES[0]);

  expect(recorder.fusion.pointCount).toBe(0);
});

describe('after process termination during a scan', () => {
  async function restartDuringScan() {
    const environment = createTestEnvironment();
    const terminated = await openScanner(environment);
    await terminated.scanFrames();
    return { terminated, restarted: await openScanner(environment) };
  }

  it('restores the points and the coverage, paused', async () => {
    const { terminated, restarted } = await restartDuringScan();

    expect(restarted.recorder.state.getState()).toEqual({
      ...terminated.recorder.state.getState(),
      phase: 'paused',
    });
  });

  it('starts the sensor with the saved world map', async () => {
    const { restarted } = await restartDuringScan();

    expect(restarted.sensor.worldMap).toEqual(WORLD_MAP);
  });
});

it('saves the points even when there is no world map', async () => {
  const { recorder, checkpoint, scanFrames } = await openScanner(createTestEnvironment(), null);

  await scanFrames();

  expect(await checkpoint.readSummary()).toMatchObject({ pointCount: recorder.fusion.pointCount });
});

it('repeats a save that failed', async () => {
  const environment = createTestEnvironment();
  const { recorder, checkpoint, scanFrames } = await openScanner(environment);
  const writeFile = jest
    .spyOn(environment.files, 'writeFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await scanFrames();
  expect(recorder.state.getState().hasSaveFailed).toBe(true);
  writeFile.mockRestore();

  await recorder.pauseScan();

  expect(await checkpoint.readSummary()).not.toBeNull();
});
