import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import type { Assessment, User } from '@/domain/records';
import { pressButton } from '@/testing/controls';
import { createTestAssessment, createTestCrossSection, createTestTree } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

import { TreeDetailScreen } from './TreeDetailScreen';

const tree = createTestTree();
const treeId = tree.id;

function renderTreeDetail(assessments: Assessment[], user: Partial<User> = {}) {
  return renderWithSession(<TreeDetailScreen route={{ params: { treeId } }} />, {
    trees: [tree],
    assessments,
    user,
  });
}

it('starts a first assessment at the default wind speed of the user', async () => {
  const { session, onNavigate } = await renderTreeDetail([], { defaultWindSpeed: 32.7 });

  await pressButton('New assessment');
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('AssessmentWizard', undefined));

  expect(session.draft.state.getState().assessment?.windSpeed).toBe(32.7);
});

it('resumes an open draft without creating another', async () => {
  const draft = createTestAssessment({ treeId });
  const { session, onNavigate } = await renderTreeDetail([draft]);

  await pressButton('Continue assessment');
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('AssessmentWizard', undefined));

  expect(await session.store.readTreeAssessments(treeId)).toEqual([draft]);
});

it('opens a final assessment read-only', async () => {
  const final = createTestFinalAssessment({ treeId });
  const { onNavigate } = await renderTreeDetail([final]);

  await pressButton(/^Assessment 1,/);

  expect(onNavigate).toHaveBeenCalledWith('FinalResult', { treeId, assessmentId: final.id });
});

it('does not offer Compare for a single result', async () => {
  await renderTreeDetail([createTestFinalAssessment({ treeId })]);

  await screen.findByText('Assessments');

  expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
});

it("summarises the latest final assessment in the user's units", async () => {
  await renderTreeDetail(
    [
      createTestFinalAssessment({ treeId, heightM: 18 }),
      createTestFinalAssessment({ treeId, heightM: 20, sequence: 2 }),
      createTestAssessment({ treeId, heightM: 22, sequence: 3 }),
    ],
    { units: 'imperial' },
  );

  expect(await screen.findByLabelText('Height: 65.6 ft')).toBeOnTheScreen();
});

it('dates the carried-over values of the latest result', async () => {
  const crossSections = [createTestCrossSection({ isOutlineCarriedOver: true })];
  await renderTreeDetail([createTestFinalAssessment({ treeId, crossSections })]);

  expect(await screen.findByText('Includes values from Mar 2026')).toBeOnTheScreen();
});

it('warns when the species no longer gives the wood strength of the latest result', async () => {
  await renderTreeDetail([createTestFinalAssessment({ treeId, woodStrengthBasis: 'species' })]);

  expect(await screen.findByText(/used 40.0 MPa.*now gives 12.5 MPa/)).toBeOnTheScreen();
});

it('does not question a wood strength that the assessor set', async () => {
  await renderTreeDetail([createTestFinalAssessment({ treeId, woodStrengthBasis: 'override' })]);

  await screen.findByText('Assessments');

  expect(screen.queryByText(/now gives/)).toBeNull();
});

it('opens the assessment of a chart point', async () => {
  const finalisedAt = '2021-05-04T12:00:00.000Z';
  const first = createTestFinalAssessment({ treeId, safetyFactor: 1.84, finalisedAt });
  const second = createTestFinalAssessment({ treeId, sequence: 2 });
  const { onNavigate } = await renderTreeDetail([first, second]);
  await fireEventAsync(await screen.findByTestId('history-chart'), 'layout', {
    nativeEvent: { layout: { width: 330, height: 164 } },
  });

  await pressButton('Chart point: 1.84 on 4 May 2021');

  expect(onNavigate).toHaveBeenCalledWith('FinalResult', { treeId, assessmentId: first.id });
});

describe('deleting', () => {
  async function answerDeletion(buttonName: string) {
    const { session } = await renderTreeDetail([createTestFinalAssessment({ treeId })]);
    await pressButton('More');
    await pressButton('Delete tree');
    await pressButton(buttonName);
    return session.store;
  }

  it('keeps the tree when the confirmation is cancelled', async () => {
    const store = await answerDeletion('Cancel');

    expect(store.listTrees()).toHaveLength(1);
  });

  it("removes the tree's assessments on confirmation", async () => {
    const store = await answerDeletion('Delete');

    expect(await store.readTreeAssessments(treeId)).toEqual([]);
  });
});
