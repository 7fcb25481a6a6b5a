/** Interpolates between the nearest of `values`. Each quantile is NaN when there are none. */
export function computeQuantiles(values: number[], probabilities: number[]): number[] {
  // A typed array sorts natively, whereas d3's quantile calls a comparator for each pair.
  const sortedValues = new Float64Array(values).sort();
  return probabilities.map((probability) => {
    const rank = probability * (values.length - 1);
    const lowerValue = sortedValues[Math.floor(rank)];
    return lowerValue + (rank % 1) * (sortedValues[Math.ceil(rank)] - lowerValue);
  });
}
