import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import {
  createTestComputedAssessment,
  createTestFinalAssessment,
} from '@/domain/assessment/testing/assessments';
import { createSectionWithTomogram } from '@/domain/crossSection/testing/sections';
import { createMeasurement } from '@/domain/measurements/createMeasurement';
import { recordMeasurement } from '@/domain/measurements/recordMeasurement';
import type { Assessment, Health } from '@/domain/records';
import { createTestTomographyFile, GRADUAL_FIELD } from '@/domain/tomography/testing/tomograms';
import { FinalResultScreen } from '@/screens/history/FinalResultScreen';
import { pressButton } from '@/testing/controls';
import { createTestAssessment, createTestTree, TEST_TIMESTAMP } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

import { ResultScreen } from './ResultScreen';

function renderResult(draft: Assessment) {
  return renderWithSession(<ResultScreen />, {
    trees: [createTestTree({ id: draft.treeId })],
    draft,
  });
}

function createMonitorAssessment(health: Partial<Health> = {}) {
  const assessment = createTestComputedAssessment({ safetyFactor: 1.2 });
  return { ...assessment, health: { ...assessment.health, ...health } };
}

async function confirmFinalise() {
  const dialog = within(screen.getByLabelText('Finalise this assessment?'));
  await fireEventAsync.press(dialog.getByRole('button', { name: 'Finalise' }));
}

describe('before Compute', () => {
  it('disables Compute while an input is missing', async () => {
    await renderResult(createTestAssessment({ heightM: null }));

    expect(await screen.findByRole('button', { name: 'Compute' })).toBeDisabled();
  });

  it('links a missing input to its step', async () => {
    const { onNavigate } = await renderResult(createTestAssessment({ crossSections: [] }));

    await pressButton(/A cross-section is missing/);

    expect(onNavigate).toHaveBeenCalledWith('CrossSections', undefined);
  });

  it('shows the source and date of the wider crown width, and that it is the one used', async () => {
    const width = createMeasurement('crownWidthYM', {
      id: crypto.randomUUID(),
      value: 14,
      source: 'rangefinder',
      measuredAt: TEST_TIMESTAMP,
    });

    await renderResult(recordMeasurement(createTestAssessment(), width));

    expect(
      await screen.findByText('Range finder · 12 Mar 2026 Used for the wind load'),
    ).toBeOnTheScreen();
  });
});

it.each([
  ['its scope', /does not cover uprooting, forks, branches, torsion, shell buckling/],
  ['the factor in a hurricane', 'At 32.7 m/s'],
  ['the modulus of each section', 'Assumed solid 0.0212 m³'],
  ['whether bark is deducted', 'Not deducted'],
])('states %s with every result', async (_, expectedText) => {
  await renderResult(createMonitorAssessment());

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('suggests a crown reduction in metres', async () => {
  await renderResult(createMonitorAssessment());

  expect(screen.getByText('About 1.5 if reduced by 1.3 m')).toBeOnTheScreen();
});

it('suggests no crown reduction for a tree marked urgent', async () => {
  await renderResult(createMonitorAssessment({ priority: 'urgent' }));

  expect(screen.queryByText(/reduction/)).not.toBeOnTheScreen();
});

it("offers the current default when the tree's species no longer gives the wood strength", async () => {
  const { session } = await renderResult(
    createTestComputedAssessment({ woodStrengthBasis: 'species' }),
  );

  await pressButton('Update the wood strength');
  await screen.findByRole('button', { name: 'Compute' });

  expect(session.draft.state.getState().assessment).toMatchObject({
    state: 'draft',
    woodStrengthBasis: 'genus',
  });
});

describe('Finalise', () => {
  it('is disabled while the decay area of a gradual tomogram is not chosen', async () => {
    const crossSections = [
      createSectionWithTomogram(createTestTomographyFile(GRADUAL_FIELD, { stepM: 0.02 })),
    ];

    await renderResult(createTestComputedAssessment({ crossSections }));

    expect(screen.getByRole('button', { name: 'Finalise' })).toBeDisabled();
  });

  it('asks for the priority when root decay is recorded, and stores it', async () => {
    const draft = createMonitorAssessment({ defects: ['rootDecay'] });
    const { session, onNavigate } = await renderResult(draft);

    await pressButton('Finalise');
    await pressButton(/^Urgent/);
    await confirmFinalise();

    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    expect(await session.store.readAssessment(draft.id)).toMatchObject({
      state: 'final',
      health: { priority: 'urgent' },
    });
  });

  it('stays on the result when the final cannot be stored', async () => {
    const { session, onNavigate } = await renderResult(createMonitorAssessment());
    jest.spyOn(session.store, 'saveAssessment').mockRejectedValue(new Error('storage is full'));

    await pressButton('Finalise');
    await confirmFinalise();

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(onNavigate).not.toHaveBeenCalled();
  });
});

it('does not promise a new status when a later assessment is already final', async () => {
  const draft = createMonitorAssessment();
  const laterFinal = createTestFinalAssessment({ treeId: draft.treeId, sequence: 2 });
  await renderWithSession(<ResultScreen />, { draft, assessments: [laterFinal] });

  await pressButton('Finalise');

  expect(screen.getByText(/this one will not change its status/)).toBeOnTheScreen();
});

function renderFinalResult(final: Assessment) {
  const params = { treeId: final.treeId, assessmentId: final.id };
  return renderWithSession(<FinalResultScreen route={{ params }} />, {
    trees: [createTestTree({ id: final.treeId })],
    assessments: [final],
  });
}

it('shows the stored figures of a final assessment without recomputing them', async () => {
  await renderFinalResult({ ...createTestFinalAssessment(), safetyFactor: 4.56 });

  expect(await screen.findByLabelText('Safety factor 4.56')).toBeOnTheScreen();
});

it("warns when the tree's species no longer gives a final assessment's wood strength", async () => {
  await renderFinalResult(createTestFinalAssessment({ woodStrengthBasis: 'species' }));

  expect(await screen.findByText('Wood strength is out of date')).toBeOnTheScreen();
});
