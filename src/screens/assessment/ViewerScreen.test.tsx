import { screen, userEvent } from '@testing-library/react-native';

import {
  createTestComputedAssessment,
  createTestFinalAssessment,
} from '@/domain/assessment/testing/assessments';
import { writeStoredPly } from '@/domain/pointCloud/formats/writeStoredPly';
import {
  createTrunkCloud,
  mergeClouds,
  moveCloud,
  SMALL_SCAN,
} from '@/domain/pointCloud/testing/clouds';
import type { Assessment } from '@/domain/records';
import { runTaskSync } from '@/domain/task';
import { createTestScan } from '@/services/sync/testing/records';
import {
  createTestAssessment,
  createTestCircle,
  createTestCrossSection,
  createTestUser,
} from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import type { TestData } from '@/testing/testSession';

import { ViewerScreen } from './ViewerScreen';

// Unlike Metro, Jest ignores the package's `react-native` field.
jest.mock('@react-three/fiber', () => jest.requireActual('@react-three/fiber/native'));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

const LOAD_TIMEOUT = { timeout: 20_000 };
const trunkCloud = createTrunkCloud({ radiusM: 0.3, taperPerM: 0 }, SMALL_SCAN);
const trunkPly = runTaskSync(writeStoredPly(trunkCloud));

function renderViewer(assessment: Assessment, data: TestData = {}) {
  const { treeId, id: assessmentId } = assessment;
  return renderWithSession(<ViewerScreen route={{ params: { treeId, assessmentId } }} />, {
    assessments: [assessment],
    ...data,
  });
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }, LOAD_TIMEOUT));
}

function findText(text: string | RegExp) {
  return screen.findByText(text, {}, LOAD_TIMEOUT);
}

describe('without a scan', () => {
  const crossSections = [
    createTestCrossSection({ heightM: 0.3, decayPolygons: [createTestCircle(0.15)] }),
    createTestCrossSection({ heightM: 1.3 }),
  ];

  it('selects the governing section and states its decay', async () => {
    await renderViewer(createTestFinalAssessment({ crossSections }));
    expect(await findText('Governing · 25% decay')).toBeOnTheScreen();
  });

  it("labels a plane with its height in the user's units, its factor and its status", async () => {
    await renderViewer(createTestFinalAssessment({ safetyFactor: 1.25 }), {
      user: createTestUser({ units: 'imperial' }),
    });
    const name = 'Section at 3.3 ft, safety factor 1.25, Monitor';
    expect(await screen.findByRole('radio', { name }, LOAD_TIMEOUT)).toBeChecked();
  });

  it('says that an empty draft has nothing to show', async () => {
    await renderViewer(createTestAssessment({ crossSections: [], dbhCm: null, heightM: null }));
    expect(await findText('Nothing to show yet')).toBeOnTheScreen();
  });
});

describe('with a scan', () => {
  const scan = createTestScan();
  const scanData = { scans: [scan], files: { [scan.fileKey]: trunkPly } };
  const scannedFields = { id: scan.assessmentId, scanIds: [scan.id] };

  async function addSlice(assessment: Assessment) {
    const { session } = await renderViewer(assessment, scanData);
    await pressButton('Slice the trunk');
    await pressButton('Add as section');
    await findText('Section added at 1.4 m');
    return session.store.readAssessment(assessment.id);
  }

  it('previews the diameter and coverage of a slice', async () => {
    await renderViewer(createTestAssessment(scannedFields), scanData);
    await pressButton('Slice the trunk');
    expect(await findText('60 cm across · 100% seen')).toBeOnTheScreen();
  });

  it('brings a picked second stem into view', async () => {
    const secondStem = moveCloud(createTrunkCloud({ radiusM: 0.2 }, SMALL_SCAN), [-1.25, 0, 0]);
    const ply = runTaskSync(writeStoredPly(mergeClouds(trunkCloud, secondStem)));
    await renderViewer(createTestAssessment(scannedFields), {
      scans: [scan],
      files: { [scan.fileKey]: ply },
    });
    await pressButton('Slice the trunk');

    await userEvent.press(await screen.findByRole('radio', { name: 'Stem 2' }, LOAD_TIMEOUT));

    // A plane has a label only while its centre is on the screen.
    expect(
      await screen.findByRole('radio', { name: 'Slice at 1.4 m' }, LOAD_TIMEOUT),
    ).toBeChecked();
  });

  it('returns a computed assessment to draft when a slice is added', async () => {
    expect(await addSlice(createTestComputedAssessment(scannedFields))).toMatchObject({
      state: 'draft',
      crossSections: [{ heightM: 1 }, { heightM: 1.4, outlineSource: 'scan' }],
    });
  });

  it("marks a slice of an earlier assessment's scan as carried over", async () => {
    const draft = await addSlice(createTestAssessment({ scanIds: [scan.id] }));
    expect(draft?.crossSections[1].isOutlineCarriedOver).toBe(true);
  });

  it('offers no way to add a slice to a final assessment', async () => {
    await renderViewer(createTestFinalAssessment(scannedFields), scanData);
    await pressButton('Slice the trunk');
    await findText('Slice at 1.4 m');
    expect(screen.queryByRole('button', { name: 'Add as section' })).not.toBeOnTheScreen();
  });

  it('says that a scan whose file cannot be downloaded is not on the phone', async () => {
    await renderViewer(createTestAssessment(scannedFields), { scans: [scan] });
    expect(await findText('This scan isn’t on this phone')).toBeOnTheScreen();
  });
});
