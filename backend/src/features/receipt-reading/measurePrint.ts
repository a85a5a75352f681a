import type { Frame } from './Frame';
import { cutOut, type GreyImage, levelsOf } from './GreyImage';

const ROWS = 6;
/** A line is measured at this many columns to its height. */
const COLUMNS = 48;

export interface Print {
  /** How many levels darker the ink is than the paper. */
  contrast: number;
  /** The mean distance from one stroke to the next, in line heights: small for condensed type. */
  strokePitch: number;
}

/** Looks along the middle of a line, before it is read. */
export function measurePrint(image: GreyImage, line: Frame): Print {
  const width = Math.ceil((COLUMNS * line.width) / line.height);
  const { pixels } = cutOut(image, { ...line, height: 0.35 * line.height }, width, ROWS);
  const levelAt = levelsOf(pixels);
  const [ink, paper] = [levelAt(0.05), levelAt(0.95)];
  const isInk = (at: number) => (pixels[at] ?? paper) < (ink + paper) / 2;

  let [strokes, span, sinceInk] = [0, 0, Infinity];
  for (let column = 1; column < width; column++) {
    sinceInk++;
    for (let at = column; at < pixels.length; at += width) {
      if (!isInk(at)) continue;
      sinceInk = 0;
      if (!isInk(at - 1)) strokes++;
    }
    if (sinceInk < COLUMNS / 6) span++;
  }
  return { contrast: paper - ink, strokePitch: span / COLUMNS / Math.max(1, strokes / ROWS) };
}
