import type { Letter } from './lineDecoder';

/** Digits that end a line as a price does, perhaps before a VAT code. */
const LAST_NUMBER = /(?<=^| )\d{3,6}(?= ?[A-Z]?$)/;
/** Of the widest step between the other digits. */
const LOST_CHARACTER = 1.55;
const GUESSED = 0.6;

/** The recogniser drops the sign of `8€40`, and a faint comma, but the gap that it leaves shows where. */
export function withLostDecimalMark(letters: Letter[]): Letter[] {
  const number = LAST_NUMBER.exec(letters.map(({ character }) => character).join(''));
  if (!number) return letters;
  const cents = number.index + number[0].length - 2;
  const places = letters.slice(number.index, cents + 2).map(({ at }) => at);
  const steps = places.slice(1).map((at, index) => at - (places[index] ?? at));
  const [gap = 0] = steps.splice(-2, 1);
  if (gap < LOST_CHARACTER * Math.max(...steps)) return letters;
  const mark = { character: ',', confidence: GUESSED, at: (places.at(-2) ?? 0) - gap / 2 };
  return [...letters.slice(0, cents), mark, ...letters.slice(cents)];
}
