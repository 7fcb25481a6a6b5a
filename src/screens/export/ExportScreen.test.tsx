import { screen } from '@testing-library/react-native';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import { enterText, pressButton, pressControl } from '@/testing/controls';
import { createTestTree } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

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
