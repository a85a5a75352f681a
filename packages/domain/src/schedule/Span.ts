/** A stretch of a number line. It includes `from` and stops before `to`. */
export interface Span {
  from: number;
  to: number;
}

export const overlapOf = (a: Span, b: Span) => Math.max(0, Math.min(a.to, b.to) - Math.max(a.from, b.from));

export const lengthOf = (spans: readonly Span[]) => spans.reduce((sum, { from, to }) => sum + to - from, 0);

/** What is left of `spans` outside every gap, in the same order. */
export function without(spans: readonly Span[], gaps: readonly Span[]): readonly Span[] {
  return gaps.reduce((left, gap) => {
    const kept: Span[] = [];
    for (const span of left) {
      if (overlapOf(span, gap) === 0) kept.push(span);
      else {
        if (span.from < gap.from) kept.push({ from: span.from, to: gap.from });
        if (gap.to < span.to) kept.push({ from: gap.to, to: span.to });
      }
    }
    return kept;
  }, spans);
}
