import { screen, waitFor } from '@testing-library/react-native';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import type { Assessment, User } from '@/domain/records';
import { pressButton } from '@/testing/controls';
import { createTestAssessment, createTestTree } from '@/testing/records';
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
