import { screen } from '@testing-library/react-native';

import type { Adapters } from '@/adapters/adapters';
import { pressButton } from '@/testing/controls';
import { createTestAssessment } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import { createSimulatedDepthScanner } from '@dev/standIns/depthScanner/simulatedDepthScanner';
import { createFieldSimulator } from '@dev/standIns/field/fieldSimulator';

import { ScanMethods } from './ScanMethods';

function renderMethods(adapters: Partial<Adapters>) {
  return renderWithSession(<ScanMethods hasPendingCapture />, {
    adapters,
    draft: createTestAssessment(),
  });
}

it('offers the photo set first on a phone without a depth sensor', async () => {
  await renderMethods({ depthScanner: createSimulatedDepthScanner({ isSensorMissing: true }) });

  const [firstButton] = await screen.findAllByRole('button');
  expect(firstButton).toHaveAccessibleName(/^Take a photo set/);
});

it('links to the device settings when the camera is denied', async () => {
  const { adapters } = await renderMethods(createFieldSimulator({ isCameraDenied: true }).adapters);

  await pressButton(/^Open device settings/);

  expect(adapters.deviceSettings.openSettings).toHaveBeenCalled();
});
