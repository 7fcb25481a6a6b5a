import { deviation, greatest, max } from 'd3-array';

import { computeMedian } from '@/domain/statistics';

export interface Estimate {
  value: number;
  uncertainty: number;
}

/** Evaluates `formula`, and propagates the independent uncertainties of its `inputs`. */
export function propagateUncertainty(
  formula: (...values: number[]) => number,
  ...inputs: Estimate[]
): Estimate {
  const evaluateShifted = (shiftedIndex: number, shift: number): number =>
    formula(...inputs.map(({ value }, index) => (index === shiftedIndex ? value + shift : value)));
  const effects = inputs.map(
    ({ uncertainty }, index) =>
      (evaluateShifted(index, uncertainty) - evaluateShifted(index, -uncertainty)) / 2,
  );
  return {
    value: formula(...inputs.map(({ value }) => value)),
    uncertainty: Math.hypot(...effects),
  };
}

/** The uncertainty is that of one reading, or the scatter of the readings if that is larger. */
export function selectMedian(estimates: Estimate[]): Estimate {
  const scatter = deviation(estimates, ({ value }) => value) ?? 0;
  return {
    value: computeMedian(estimates.map(({ value }) => value)) ?? NaN,
    uncertainty: Math.max(scatter, max(estimates, ({ uncertainty }) => uncertainty) ?? NaN),
  };
}

export function selectHighest(estimates: Estimate[]): Estimate {
  return greatest(estimates, ({ value }) => value) ?? { value: NaN, uncertainty: NaN };
}
