import { formatSafetyFactor, getTreeStatus } from './treeStatus';

it.each([
  [null, 'unassessed'],
  [0, 'critical'],
  [0.999, 'critical'],
  [1, 'monitor'],
  [1.499, 'monitor'],
  [1.5, 'stable'],
])('getTreeStatus(%s) is %s', (safetyFactor, expected) => {
  expect(getTreeStatus(safetyFactor)).toBe(expected);
});

it.each([
  [1.497, '1.49'],
  [0.999, '0.99'],
  [0.009, '0.00'],
])('formatSafetyFactor rounds %d down to %s', (safetyFactor, expected) => {
  expect(formatSafetyFactor(safetyFactor)).toBe(expected);
});

it.each(['0.00', '0.29', '1.15', '1.50', '4.35'])('formatSafetyFactor keeps %s', (text) => {
  expect(formatSafetyFactor(Number(text))).toBe(text);
});
