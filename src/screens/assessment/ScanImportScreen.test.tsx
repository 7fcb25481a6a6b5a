import { fireEventAsync, screen } from '@testing-library/react-native';

import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { writeStoredPly } from '@/domain/pointCloud/formats/writeStoredPly';
import { createTrunkCloud } from '@/domain/pointCloud/testing/clouds';
import type { PointCloud } from '@/domain/pointCloud/types';
import { runTaskSync } from '@/domain/task';
import { createTestAssessment, createTestTree } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

import { GeometryScanScreen } from './GeometryScanScreen';
import { ScanImportScreen } from './ScanImportScreen';

const PROCESSING_OPTIONS = { timeout: 40_000 };

function createDocument(cloud: PointCloud, byteCount?: number): PickedDocument {
  const bytes = runTaskSync(writeStoredPly(cloud)).subarray(0, byteCount);
  return {
    name: 'lime.ply',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    readText: jest.fn(),
  };
}

/** Picks `document` on the Geometry scan step, and opens the import screen. */
async function openImport(document: PickedDocument) {
  const tree = createTestTree();
  const { session } = await renderWithSession(<GeometryScanScreen />, {
    trees: [tree],
    draft: createTestAssessment({ treeId: tree.id, crossSections: [] }),
    adapters: { documentPicker: { pickDocument: async () => document } },
  });
  await fireEventAsync.press(await screen.findByRole('button', { name: /^Import a scan file/ }));
  await screen.unmountAsync();
  await renderWithSession(<ScanImportScreen />, { session });
  return { session, getDraft: () => session.draft.state.getState().assessment };
}

const TRUNK_CLOUD = createTrunkCloud({}, { barkPointCount: 50, groundPointCount: 200 });

it('leaves the draft unchanged when the scan cannot be written', async () => {
  const { session, getDraft } = await openImport(createDocument(TRUNK_CLOUD));
  jest.spyOn(session.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
  await screen.findByText('Check the scan', {}, PROCESSING_OPTIONS);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Use this scan' }));

  await screen.findByText(/^The scan could not be saved/, {}, PROCESSING_OPTIONS);
  expect(getDraft()).toMatchObject({ scanIds: [], crossSections: [] });
});

it('says that a truncated file is incomplete', async () => {
  await openImport(createDocument(TRUNK_CLOUD, 1000));

  expect(await screen.findByText('This file is incomplete')).toBeOnTheScreen();
});

it('refuses a file over 150 MB without reading it', async () => {
  const readBytes = jest.fn();

  await openImport({ name: 'park.las', sizeBytes: 160e6, readBytes, readText: jest.fn() });

  await screen.findByText('This file is too large');
  expect(readBytes).not.toHaveBeenCalled();
});
