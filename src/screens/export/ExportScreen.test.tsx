import { act, screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import { summariseAssessment } from '@/domain/treeSummary';
import { enterText, pressButton, pressControl } from '@/testing/controls';
import { createTestTree } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';
import { createTestSession } from '@/testing/testSession';

import { ExportScreen } from './ExportScreen';

const trees = [1, 2, 3, 4, 5, 6].map((number) =>
  createTestTree({ tag: `T-${number}`, siteName: number <= 2 ? 'Churchyard' : 'Abbey Park' }),
);
const assessments = [createTestFinalAssessment({ treeId: trees[0].id, safetyFactor: 0.8 })];

function renderScreen() {
  return renderWithSession(<ExportScreen />, { trees, assessments });
}

it.each([
  ['Site', /^Churchyard/, 'Export 2 trees', { kind: 'site', siteName: 'Churchyard' }],
  ['Status', /^Critical/, 'Export 1 tree', { kind: 'status', status: 'critical' }],
])('exports by %s', async (kindLabel, optionLabel, buttonLabel, scope) => {
  const { onNavigate } = await renderScreen();

  await pressControl('radio', kindLabel);
  await pressControl('radio', optionLabel);
  await pressButton(buttonLabel);

  expect(onNavigate).toHaveBeenCalledWith('ExportProgress', { scope, includesImages: true });
});

it('labels a count of one in the singular', async () => {
  await renderScreen();

  expect(screen.getByText('Image')).toBeOnTheScreen();
});

it('finds a tree that is beyond the listed ones', async () => {
  await renderScreen();

  await pressControl('radio', 'One tree');
  await enterText('Search tags', 't6');

  expect(screen.getByRole('radio', { name: /^T-6,/ })).toBeOnTheScreen();
});

it('disables the export until a site is chosen', async () => {
  await renderScreen();

  await pressControl('radio', 'Site');

  expect(screen.getByRole('button', { name: 'Choose a site' })).toBeDisabled();
});

it('keeps the chosen tree selected after its tag is edited', async () => {
  const { session } = await renderScreen();
  await pressControl('radio', 'One tree');
  await pressControl('radio', /^T-1,/);

  await act(() => session.store.saveTrees([{ ...trees[0], tag: 'T-0' }]));

  expect(await screen.findByRole('radio', { name: /^T-0,/ })).toBeChecked();
});

describe('with 3,001 results', () => {
  beforeEach(async () => {
    const session = await createTestSession({ trees });
    const summary = summariseAssessment(assessments[0]);
    await session.store.database.assessments.summaries.write(
      range(3001).map((index) => ({ ...summary, id: String(index) })),
    );
    await renderWithSession(<ExportScreen />, { session });
  });

  it('disables the export', () => {
    expect(screen.getByRole('button', { name: 'Export 6 trees' })).toBeDisabled();
  });

  it('offers to leave out the images', async () => {
    await pressButton('No images');

    expect(screen.getByRole('button', { name: 'Export 6 trees' })).toBeEnabled();
  });
});
