export interface ValueRange {
  min: number;
  max: number;
}

/** The range of `values`, widened about its middle to `minSpan` so that noise is not magnified. */
export function getValueRange(values: readonly number[], minSpan: number): ValueRange {
  const min = values.reduce((lowest, value) => Math.min(lowest, value), values[0] ?? 0);
  const max = values.reduce((highest, value) => Math.max(highest, value), min);
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  return { min: Math.floor(min - margin), max: Math.ceil(max + margin) };
}
