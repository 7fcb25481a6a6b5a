import { screen } from '@testing-library/react-native';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import { pressButton, pressControl } from '@/testing/controls';
import { createTestCrossSection, createTestTree } from '@/testing/records';
import { renderWithSession } from '@/testing/renderWithSession';

import { CompareScreen } from './CompareScreen';

const tree = createTestTree();
const assessments = [3, 2, 1.5].map((safetyFactor, index) =>
  createTestFinalAssessment({
    treeId: tree.id,
    safetyFactor,
    sequence: index + 1,
    crossSections: [createTestCrossSection({ isOutlineCarriedOver: index > 0 })],
  }),
);

beforeEach(async () => {
  await renderWithSession(<CompareScreen route={{ params: { treeId: tree.id } }} />, {
    trees: [tree],
    assessments,
  });
});

it('starts with the two latest assessments', async () => {
  expect(await screen.findByLabelText('Safety factor: from 2.00 to 1.50, −0.50')).toBeOnTheScreen();
});

it('compares any two assessments', async () => {
  await pressButton(/^Assessment 2,/);
  await pressButton(/^Assessment 1,/);

  expect(screen.getByLabelText('Safety factor: from 3.00 to 1.50, −1.50')).toBeOnTheScreen();
});

it('lists a value that both assessments carried over once', async () => {
  expect(
    await screen.findAllByText('The outline at 1.0 m is carried over from 12 Mar 2026.'),
  ).toHaveLength(1);
});

it('overlays the earlier section on the later one', async () => {
  await pressControl('radio', 'Overlay');

  expect(
    screen.getByLabelText(/Assessment 2, dashed, over that of Assessment 3/),
  ).toBeOnTheScreen();
});

it('shares the report of the later assessment', async () => {
  await pressButton('Share assessment 3 as PDF');

  expect(await screen.findByText('T-001-assessment-3.pdf')).toBeOnTheScreen();
});
