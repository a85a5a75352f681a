import { medianOf } from '@hourwell/domain/receipt-reading';
import { sum } from 'es-toolkit';
import { detectLines } from './detectLines';
import { cornersOf, type Frame, frameAround, turn } from './Frame';
import type { GreyImage } from './GreyImage';
import type { ReadLine } from './lineReader';
import type { Models } from './loadModels';

/** Where the body's lines are this many pixels high, a logo has the size that the detector knows best. */
const DISTANT_LINE = 10;
/** In lines of the body, from the top of the print that is already found. */
const HEAD = { above: 7, below: 5 };
/** In lines of the body. */
const LARGE = 1.3;

function covers(frame: Frame, piece: Frame): boolean {
  const apart = turn({ x: piece.x - frame.x, y: piece.y - frame.y }, -frame.angle);
  return (
    Math.abs(apart.x) < Math.max(frame.width, piece.width) / 2 && Math.abs(apart.y) < 0.35 * frame.height
  );
}

/** Among small print the detector misses large letters, so it takes a look at the head from afar. */
export async function findLargePrint(
  models: Models,
  image: GreyImage,
  lines: readonly Frame[],
  tilt: number,
) {
  if (lines.length === 0) return [];
  const lineHeight = Math.max(DISTANT_LINE, medianOf(lines.map(({ height }) => height)));
  const print = frameAround(lines.flatMap(cornersOf), tilt);
  const up = turn({ x: 0, y: ((HEAD.below - HEAD.above) * lineHeight - print.height) / 2 }, tilt);
  const head = {
    ...print,
    x: print.x + up.x,
    y: print.y + up.y,
    height: (HEAD.above + HEAD.below) * lineHeight,
  };
  const unseenWidth = (frame: Frame) =>
    frame.width - sum(lines.filter((line) => covers(frame, line)).map(({ width }) => width));
  return (await detectLines(models, image, head, DISTANT_LINE / lineHeight)).filter(
    (frame) => frame.height > LARGE * lineHeight && unseenWidth(frame) > 0.6 * frame.height,
  );
}

/** A doubtful letter counts against its line. */
const clearLettersIn = (lines: readonly ReadLine[]) =>
  sum(
    lines
      .flatMap(({ letters }) => letters)
      .map(({ character, confidence }) => (/\p{L}/u.test(character) ? 2 * confidence - 1 : 0)),
  );

/** Of a line of large print and the pieces that were found of it before, keeps what reads better. */
export function withoutDoubles(lines: readonly ReadLine[], large: readonly Frame[]): ReadLine[] {
  const worse = lines
    .filter(({ frame }) => large.includes(frame))
    .flatMap((whole) => {
      const pieces = lines.filter(({ frame }) => !large.includes(frame) && covers(whole.frame, frame));
      return clearLettersIn([whole]) > clearLettersIn(pieces) + 0.5 ? pieces : [whole];
    });
  return lines.filter((line) => !worse.includes(line));
}
