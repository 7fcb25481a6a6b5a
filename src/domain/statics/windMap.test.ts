import { convertMeanWindToGust } from './windMap';

it('gives the peak pressure of Bridge Design to Eurocodes 3.3.1, as verified by XC', () => {
  const gustSpeed = convertMeanWindToGust(27.00039, 10);

  expect(0.5 * 1.226 * gustSpeed ** 2).toBeCloseTo(1071.793, 1);
});

it('uses the minimum height of 2 m for a lower load centre', () => {
  expect(convertMeanWindToGust(22, 0.6)).toBe(convertMeanWindToGust(22, 2));
});
