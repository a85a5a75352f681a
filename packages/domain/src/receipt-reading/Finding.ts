/** A field's value, and whether the receipt bears it out well enough not to ask the user to check it. */
export interface Finding<Value> {
  value: Value;
  sure: boolean;
}

export const bestFirst = <Candidate extends { score: number }>(candidates: Iterable<Candidate>) =>
  [...candidates].sort((a, b) => b.score - a.score);

export const sumOf = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);

export const medianOf = (values: readonly number[]) =>
  [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
