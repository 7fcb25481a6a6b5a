import { randomUUID } from 'node:crypto';

import { fireEventAsync, screen } from '@testing-library/react-native';

import { MeasuredView } from '@/components/ui/MeasuredView';
import { createPhotoScan, createPhotoSet } from '@/domain/capture/testing/jobScans';
import type { GravityVector } from '@/domain/instruments/clinometer';
import type { Scan } from '@/domain/records';
import { pressButton } from '@/testing/controls';
import { createTestAssessment } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

import { PhotoCaptureScreen } from './PhotoCaptureScreen';

const DRAFT = createTestAssessment();
const SCAN_ID = randomUUID();
const AIMED_DOWN_30_DEG = { x: 0, y: -8.487, z: -4.9 };

async function renderCamera(gravity: GravityVector, scans: Scan[] = []) {
  const motion = {
    isAvailable: async () => true,
    watchGravity(listener: (gravity: GravityVector) => void) {
      listener(gravity);
      return () => {};
    },
  };
  const rendered = await renderWithSession(
    <PhotoCaptureScreen route={{ params: { scanId: SCAN_ID } }} />,
    {
      draft: DRAFT,
      scans,
      adapters: { motion },
    },
  );
  await screen.findByText('Take photo');
  const viewfinder = screen.UNSAFE_getByType(MeasuredView).find(({ props }) => props.onLayout);
  await fireEventAsync(viewfinder, 'layout', {
    nativeEvent: { layout: { width: 300, height: 400 } },
  });
  return rendered;
}

it('saves a photo with the gravity at which it was taken', async () => {
  const { session } = await renderCamera(AIMED_DOWN_30_DEG);

  await pressButton('Take photo');

  await screen.findByLabelText('1 photo taken');
  expect(session.store.getScan(SCAN_ID)?.photoSet?.photos[0].gravity[2]).toBeCloseTo(0.5);
});

it('takes no photo in landscape', async () => {
  await renderCamera({ x: 9.8, y: 0, z: 0 });

  expect(screen.getByText('Hold the phone upright')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('refuses to finish with fewer than 30 photos', async () => {
  await renderCamera(AIMED_DOWN_30_DEG);

  await pressButton('Finish set');

  expect(await screen.findByText(/needs at least 30 photos/)).toBeOnTheScreen();
});

it('asks for the scale once the set has 30 photos', async () => {
  const scan = createPhotoScan(DRAFT.id, { id: SCAN_ID, photoSet: createPhotoSet(30, null) });
  const { onNavigate } = await renderCamera(AIMED_DOWN_30_DEG, [scan]);

  await pressButton('Finish set');

  expect(onNavigate).toHaveBeenCalledWith('PhotoScale', { scanId: SCAN_ID });
});
