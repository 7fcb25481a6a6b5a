import { screen } from '@testing-library/react-native';

import type { PhotoPickResult } from '@/adapters/photoPicker/photoPickerAdapter';
import { createTestComputedAssessment } from '@/domain/assessment/testing/assessments';
import type { Health } from '@/domain/records';
import { enterText, pressButton, pressControl } from '@/testing/controls';
import { TEST_TIMESTAMP } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

import { HealthScreen } from './HealthScreen';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

async function renderHealth(
  health: Partial<Health> = {},
  photoResult: PhotoPickResult = { outcome: 'picked', jpegBytes: JPEG_BYTES },
) {
  const computed = createTestComputedAssessment();
  const { session } = await renderWithSession(<HealthScreen />, {
    draft: { ...computed, health: { ...computed.health, ...health } },
    adapters: { photoPicker: { pickPhoto: async () => photoResult } },
  });
  return { session, getDraft: () => session.draft.state.getState().assessment! };
}

it('keeps a computed result when health is edited', async () => {
  const { getDraft } = await renderHealth();

  await enterText('Notes', 'Bracket at the base');

  expect(getDraft()).toMatchObject({ state: 'computed', health: { notes: 'Bracket at the base' } });
});

it('prompts for a priority when root decay is recorded', async () => {
  await renderHealth();

  await pressControl('checkbox', 'Root decay');

  expect(screen.getByText('Not covered by the safety factor: root decay.')).toBeVisible();
});

it('clears the carried-over date when the observations are confirmed', async () => {
  const { getDraft } = await renderHealth({ vitality: 'fair', carriedOverFrom: TEST_TIMESTAMP });

  await pressButton('Confirm');

  expect(getDraft().health).toMatchObject({ vitality: 'fair', carriedOverFrom: null });
});

it('stores a photo under the key that the draft records', async () => {
  const { session, getDraft } = await renderHealth();

  await pressButton('Camera');
  await screen.findByLabelText('Caption of photo 1');

  expect(await session.files.readBytes(getDraft().health.photos[0].fileKey)).toEqual(JPEG_BYTES);
});

it('links to the device settings when the camera is denied', async () => {
  await renderHealth({}, { outcome: 'cameraDenied' });

  await pressButton('Camera');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeVisible();
});

it('says when an edit could not be saved', async () => {
  const { session } = await renderHealth();
  jest.spyOn(session.store, 'saveAssessment').mockRejectedValue(new Error('storage is full'));

  await enterText('Notes', 'Bracket at the base');

  expect(await screen.findByText('Your last change is not saved')).toBeVisible();
});
