import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Adapters } from '@/adapters/adapters';
import type { PickedDocument } from '@/adapters/documentPicker/documentPickerAdapter';
import { writeStoredPly } from '@/domain/pointCloud/formats/writeStoredPly';
import {
  createTrunkCloud,
  mapPositions,
  mergeClouds,
  moveCloud,
  scaleCloud,
  SMALL_SCAN,
} from '@/domain/pointCloud/testing/clouds';
import { createUnlabelledPly } from '@/domain/pointCloud/testing/scanFiles';
import { runTaskSync } from '@/domain/task';
import { pressButton, pressControl } from '@/testing/controls';
import { createTestAssessment, createTestTree } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import { createMatureTrunk, generateTree } from '@dev/generators/generateTree';
import { createSimulatedDepthScanner } from '@dev/standIns/depthScanner/simulatedDepthScanner';
import { createFieldSimulator } from '@dev/standIns/field/fieldSimulator';

import { GeometryScanScreen } from './GeometryScanScreen';
import { ScanImportScreen } from './ScanImportScreen';

const PROCESSING_OPTIONS = { timeout: 40_000 };
const TRUNK_CLOUD = createTrunkCloud({ radiusM: 0.3, taperPerM: 0 }, SMALL_SCAN);
const TRUNK_PLY = runTaskSync(writeStoredPly(TRUNK_CLOUD));
const UNMEASURED = { heightM: null, crownBaseM: null, crownWidthXM: null, dbhCm: null };

function createDocument(bytes: Uint8Array): PickedDocument {
  return {
    name: 'lime.ply',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  };
}

function renderScanStep(adapters: Partial<Adapters>) {
  const tree = createTestTree();
  return renderWithSession(<GeometryScanScreen />, {
    trees: [tree],
    draft: createTestAssessment({ ...UNMEASURED, treeId: tree.id, crossSections: [] }),
    adapters,
  });
}

/** Picks `document` on the Geometry scan step, and opens the import screen. */
async function openImport(document: PickedDocument) {
  const { session } = await renderScanStep({
    documentPicker: { pickDocument: async () => document },
  });
  await pressButton(/^Import a scan file/);
  await screen.unmountAsync();
  await renderWithSession(<ScanImportScreen />, { session });
  const getDraft = () => session.draft.state.getState().assessment;

  async function waitForScannedDraft() {
    await waitFor(() => expect(getDraft()?.scanIds).toHaveLength(1), PROCESSING_OPTIONS);
    return getDraft();
  }

  return { session, getDraft, waitForScannedDraft };
}

function findText(text: string | RegExp) {
  return screen.findByText(text, {}, PROCESSING_OPTIONS);
}

async function confirmScan() {
  await findText('Use this scan');
  await pressButton('Use this scan');
}

describe('the Geometry scan step', () => {
  it('offers the photo set first on a phone without a depth sensor', async () => {
    await renderScanStep({ depthScanner: createSimulatedDepthScanner({ isSensorMissing: true }) });

    const [firstMethod] = await screen.findAllByRole('button', {
      name: /^(Scan with|Take|Import|Use) /,
    });
    expect(firstMethod).toHaveAccessibleName(/^Take a photo set/);
  });

  it('links to the device settings when the camera is denied', async () => {
    const { adapters } = await renderScanStep(
      createFieldSimulator({ isCameraDenied: true }).adapters,
    );

    await pressButton(/^Open device settings/);

    expect(adapters.deviceSettings.openSettings).toHaveBeenCalled();
  });
});

describe('a file in feet that does not state its unit', () => {
  const document = createDocument(createUnlabelledPly(scaleCloud(TRUNK_CLOUD, 1 / 0.3048)));

  beforeEach(async () => {
    await openImport(document);
    await findText('Which unit is this scan in?');
  });

  it('cannot be used before the user picks a unit', () => {
    expect(screen.queryByText('Use this scan')).not.toBeOnTheScreen();
  });

  it('shows the size that each unit means', () => {
    expect(
      screen.getByRole('button', { name: /^Metres, 7\.6 m tall, 19\d cm thick/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Feet, 2.3 m tall, 60 cm thick' })).toBeOnTheScreen();
  });

  it('follows a correction of the unit in the preview', async () => {
    await pressButton(/^Metres/);
    await findText('Check the scan');

    await pressControl('radio', 'ft');

    expect(await findText('60 cm')).toBeOnTheScreen();
  });
});

describe('a scan of a whole tree', () => {
  const crown = { heightM: 15, crownBaseM: 4, crownWidthXM: 10, crownWidthYM: 9 };
  const cloud = generateTree(createMatureTrunk(60), crown, 10_000);
  const document = createDocument(runTaskSync(writeStoredPly(cloud)));

  it.each([
    [/^Yes/, { heightM: expect.closeTo(15, 0), crownWidthXM: expect.any(Number) }],
    [/^No, /, { heightM: null, crownWidthXM: null, dbhCm: expect.any(Number) }],
  ])('takes the crown from the answer %s', async (answer, expected) => {
    const { waitForScannedDraft } = await openImport(document);
    await confirmScan();

    await pressButton(answer);

    expect(await waitForScannedDraft()).toMatchObject(expected);
  });
});

it('stores the trunk that the user taps', async () => {
  const thinTrunk = createTrunkCloud({ radiusM: 0.25, taperPerM: 0 }, SMALL_SCAN);
  const cloud = mergeClouds(TRUNK_CLOUD, moveCloud(thinTrunk, [2.5, 1, 0]));
  const { waitForScannedDraft } = await openImport(
    createDocument(runTaskSync(writeStoredPly(cloud))),
  );
  await findText(/^2 trunks found/);
  const [pane] = screen
    .getByLabelText('Trunks, seen from above')
    .findAll(({ props }) => props.onLayout);
  await fireEventAsync(pane, 'layout', { nativeEvent: { layout: { width: 320, height: 200 } } });

  await pressControl('radio', /^Trunk 2/);
  await findText('50 cm');
  await confirmScan();

  expect((await waitForScannedDraft())?.dbhCm).toBeCloseTo(50, 0);
});

it('measures an upside-down trunk once the user turns it over', async () => {
  const trunk = createTrunkCloud({ radiusM: 0.3, taperPerM: 0.1 }, SMALL_SCAN);
  const cloud = mapPositions(trunk, ([x, y, z]) => [x, -y, -z]);
  await openImport(createDocument(runTaskSync(writeStoredPly(cloud))));
  await findText('Is the scan upside down?');

  await pressButton('Turn it over');

  expect(await findText('60 cm')).toBeOnTheScreen();
});

it('leaves the draft unchanged when the user leaves the preview', async () => {
  const { getDraft } = await openImport(createDocument(TRUNK_PLY));
  await findText('Use this scan');

  await screen.unmountAsync();

  expect(getDraft()).toMatchObject({ scanIds: [], crossSections: [] });
});

it('leaves the draft unchanged when the scan cannot be written', async () => {
  const { session, getDraft } = await openImport(createDocument(TRUNK_PLY));
  jest.spyOn(session.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await confirmScan();

  await findText(/^The scan could not be saved/);
  expect(getDraft()).toMatchObject({ scanIds: [], crossSections: [] });
});

it('says that a truncated file is incomplete', async () => {
  await openImport(createDocument(TRUNK_PLY.subarray(0, 1000)));

  expect(await findText('This file is incomplete')).toBeOnTheScreen();
});

it('refuses a file over 150 MB without reading it', async () => {
  const readBytes = jest.fn();

  await openImport({ ...createDocument(TRUNK_PLY), sizeBytes: 160e6, readBytes });

  await findText('This file is too large');
  expect(readBytes).not.toHaveBeenCalled();
});
