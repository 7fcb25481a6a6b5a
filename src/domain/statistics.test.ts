import { computeMedian, computeQuantile, computeQuantiles } from './statistics';

describe('computeMedian', () => {
  it('orders the values numerically', () => {
    expect(computeMedian([100, 9, 10])).toBe(10);
  });

  it('averages the middle pair of an even count', () => {
    expect(computeMedian([4, 1, 3, 2])).toBe(2.5);
  });

  it('ignores undefined and NaN', () => {
    expect(computeMedian([undefined, 7, NaN])).toBe(7);
  });

  it('returns undefined when the sample holds no number', () => {
    expect(computeMedian([undefined])).toBeUndefined();
  });
});

it('computeQuantile interpolates between the nearest values', () => {
  expect(computeQuantile([0, 10, 30], 0.75)).toBe(20);
});

it('computeQuantiles returns the extremes for the probabilities 0 and 1', () => {
  expect(computeQuantiles([2, -1, 5], [0, 1])).toEqual([-1, 5]);
});
