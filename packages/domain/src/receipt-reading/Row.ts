import { medianOf, sumOf } from './Finding';
import { fold } from './fold';
import type { Phrase } from './Phrase';

/** One printed line across the receipt. */
export interface Row {
  /** A tab stands between columns. */
  text: string;
  folded: string;
  /** For each character of the text. */
  confidences: number[];
  phrases: Phrase[];
  y: number;
  height: number;
}

/** Logos, stamps and rules come out as letters with less confidence than this. */
const LEGIBLE = 0.55;
/** How many of the nearest long phrases say how the paper slopes at some height. */
const SLOPE_WITNESSES = 5;

export const meanOf = (confidences: readonly number[]) =>
  sumOf(confidences) / Math.max(1, confidences.length);

/** The confidence of the weakest character that a pattern matched. */
export const confidenceOf = (row: Row, match: RegExpExecArray) =>
  Math.min(...row.confidences.slice(match.index, match.index + match[0].length));

export const partOf = (row: Row, start: number, end?: number): Row => ({
  ...row,
  text: row.text.slice(start, end),
  folded: row.folded.slice(start, end),
  confidences: row.confidences.slice(start, end),
});

/** Moves each phrase to the height at which its line crosses the middle of the receipt. */
function levelled(phrases: readonly Phrase[]): Phrase[] {
  const long = phrases.filter(({ width, height }) => width > 4 * height);
  const middle = medianOf(phrases.map(({ x }) => x));
  return phrases.map((phrase) => {
    const nearest = [...long].sort((a, b) => Math.abs(a.y - phrase.y) - Math.abs(b.y - phrase.y));
    const slope = Math.tan(medianOf(nearest.slice(0, SLOPE_WITNESSES).map(({ angle }) => angle)));
    return { ...phrase, y: phrase.y - slope * (phrase.x - middle) };
  });
}

const gapBetween = (a: Phrase, b: Phrase) => Math.abs(a.x - b.x) - (a.width + b.width) / 2;

/** In line heights. */
const offsetBetween = (a: Phrase, b: Phrase) => (2 * Math.abs(a.y - b.y)) / (a.height + b.height);

const canShareRow = (a: Phrase, b: Phrase) =>
  offsetBetween(a, b) < 0.8 &&
  (offsetBetween(a, b) < 0.25 || gapBetween(a, b) > -0.6 * Math.min(a.width, b.width));

/** Joins the best aligned phrases first, so that an amount between two labels goes to the nearer. */
function grouped(phrases: readonly Phrase[]): Phrase[][] {
  const groups = new Map(phrases.map((phrase) => [phrase, [phrase]]));
  const pairs = phrases
    .flatMap((a, index) => phrases.slice(index + 1).map((b) => ({ a, b, offset: offsetBetween(a, b) })))
    .filter(({ offset }) => offset < 0.55)
    .sort((one, other) => one.offset - other.offset);
  for (const { a, b } of pairs) {
    const [left = [], right = []] = [groups.get(a), groups.get(b)];
    if (left === right || !left.every((one) => right.every((other) => canShareRow(one, other)))) continue;
    const joined = [...left, ...right];
    for (const phrase of joined) groups.set(phrase, joined);
  }
  return [...new Set(groups.values())];
}

function rowOf(group: readonly Phrase[]): Row {
  const phrases = [...group].sort((a, b) => a.x - b.x);
  const text = phrases
    .map((phrase, index) => {
      const before = phrases[index - 1];
      if (!before) return phrase.text;
      return (gapBetween(before, phrase) < 0.4 * phrase.height ? ' ' : '\t') + phrase.text;
    })
    .join('');
  return {
    text,
    folded: fold(text),
    confidences: phrases.flatMap(({ confidences }) => [1, ...confidences]).slice(1),
    phrases,
    y: medianOf(phrases.map(({ y }) => y)),
    height: medianOf(phrases.map(({ height }) => height)),
  };
}

export function rowsOf(phrases: readonly Phrase[]): Row[] {
  const legible = phrases.filter(({ confidences }) => meanOf(confidences) >= LEGIBLE);
  return grouped(levelled(legible))
    .map(rowOf)
    .sort((a, b) => a.y - b.y);
}
