/**
 * d3-array's `median` and `quantile` return undefined on Hermes: they fill a typed array from a
 * generator, which Hermes reads as empty.
 */

/** Undefined values and NaN are ignored. */
type Sample = readonly (number | undefined)[];

/** Interpolates between the nearest of `values`. Each quantile is NaN when there are none. */
export function computeQuantiles(values: number[], probabilities: number[]): number[] {
  // A typed array sorts natively, without a call to a comparator for each pair.
  const sortedValues = new Float64Array(values).sort();
  return probabilities.map((probability) => {
    const rank = probability * (values.length - 1);
    const lowerValue = sortedValues[Math.floor(rank)];
    return lowerValue + (rank % 1) * (sortedValues[Math.ceil(rank)] - lowerValue);
  });
}

/** Returns undefined when `sample` holds no number. */
export function computeQuantile(sample: Sample, probability: number): number | undefined {
  const values = sample.filter(
    (value): value is number => value !== undefined && !Number.isNaN(value),
  );
  return values.length > 0 ? computeQuantiles(values, [probability])[0] : undefined;
}

export function computeMedian(sample: Sample): number | undefined {
  return computeQuantile(sample, 0.5);
}
