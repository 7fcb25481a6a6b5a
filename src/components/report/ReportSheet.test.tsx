import { screen } from '@testing-library/react-native';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import { pressButton } from '@/testing/controls';
import { createTestExportAdapters } from '@/testing/exportAdapters';
import { createTestTree, TEST_TIMESTAMP } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import { createSimulatedSharing } from '@dev/standIns/sharing/simulatedSharing';

import { ReportSheet } from './ReportSheet';

async function openSheet({
  hasLocalPhoto = true,
  printer = createTestExportAdapters().printer,
} = {}) {
  const assessment = createTestFinalAssessment();
  assessment.health.photos = [{ fileKey: 'photo.jpg', caption: '', takenAt: TEST_TIMESTAMP }];
  const onShare = jest.fn();
  await renderWithSession(
    <ReportSheet isOpen tree={createTestTree()} assessment={assessment} onClose={jest.fn()} />,
    {
      assessments: [assessment],
      files: hasLocalPhoto ? { 'photo.jpg': 'JPEG' } : {},
      adapters: { printer, sharing: createSimulatedSharing((file) => onShare(file.name)) },
    },
  );
  return { onShare, printer };
}

it('embeds a photo that is on this device', async () => {
  const { printer } = await openSheet();
  await screen.findByRole('button', { name: 'Share report' });

  expect(printer.printDocument).toHaveBeenCalledWith(
    expect.stringContaining('src="data:image/jpeg;base64,SlBFRw=="'),
  );
});

it('warns instead of sharing when a photo cannot be downloaded', async () => {
  const { onShare } = await openSheet({ hasLocalPhoto: false });

  expect(await screen.findByText('1 photo is left out')).toBeOnTheScreen();
  expect(onShare).not.toHaveBeenCalled();
});

it('shares the report when printing succeeds on a retry', async () => {
  const { printer } = createTestExportAdapters();
  printer.printDocument.mockRejectedValueOnce(new Error('disk full'));
  const { onShare } = await openSheet({ printer });

  await pressButton('Try again');
  await screen.findByRole('button', { name: 'Share report' });

  expect(onShare.mock.calls).toEqual([['T-001-assessment-1.pdf']]);
});

it('says so when the share sheet does not open', async () => {
  const { onShare } = await openSheet({ hasLocalPhoto: false });
  onShare.mockImplementation(() => {
    throw new Error('sharing is unavailable');
  });

  await pressButton('Share report');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^The share sheet did not open/);
});
