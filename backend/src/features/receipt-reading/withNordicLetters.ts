import { findPatches } from './findPatches';
import { type Frame, frameAround, grown, type Point } from './Frame';
import { cutOut, type GreyImage, stretched } from './GreyImage';
import type { Letter } from './lineDecoder';
import type { ReadLine } from './lineReader';

const HEIGHT = 72;
/** Marks over capitals reach above the line's frame. */
const HEADROOM = 1.5;
const INK = 140;

const WITH_DOTS: Record<string, string> = { a: 'ä', o: 'ö', u: 'ü', A: 'Ä', O: 'Ö', U: 'Ü' };
const WITH_RING: Record<string, string> = { a: 'å', A: 'Å' };
const WITH_STROKE: Record<string, string> = { o: 'ø', O: 'Ø' };

interface Blot extends Frame {
  points: Point[];
}

const topOf = ({ y, height }: Frame) => y - height / 2;

function blotsOf(image: GreyImage, frame: Frame) {
  const crop = { ...frame, height: HEADROOM * frame.height };
  const width = Math.ceil((HEIGHT * crop.width) / crop.height);
  const { pixels } = stretched(cutOut(image, crop, width, HEIGHT));
  const blots = findPatches(width, HEIGHT, (at) => (pixels[at] ?? INK) < INK)
    .filter((points) => points.length >= 6 && points.every(({ y }) => y > 0 && y < HEIGHT - 1))
    .map((points): Blot => ({ ...grown(frameAround(points, 0), 0.5), points }));
  return { blots, width };
}

function markedForm(plain: string, body: Blot, marks: readonly Blot[], capitalHeight: number) {
  const [mark, second] = marks.filter(
    (blot) =>
      Math.abs(blot.x - body.x) < body.width / 2 &&
      blot.y < topOf(body) &&
      blot.y > topOf(body) - 0.6 * body.height &&
      blot.height < 0.65 * body.height,
  );
  if (mark && (second || mark.width > 1.8 * mark.height)) return WITH_DOTS[plain];
  if (mark) return mark.width > 0.25 * body.width ? WITH_RING[plain] : undefined;
  // A ring often touches its letter, which then stands too tall.
  if (plain in WITH_RING && body.height > (plain === 'A' ? 1.15 : 0.98) * capitalHeight)
    return WITH_RING[plain];
  const inkShare = body.points.length / (body.width * body.height);
  const isCrossed = body.points.some(({ x, y }) => Math.abs(x - body.x) < 1 && Math.abs(y - body.y) < 1);
  return isCrossed && inkShare < 0.72 ? WITH_STROKE[plain] : undefined;
}

/** The recogniser has no å, ö or ø, so their rings, dots and strokes are looked for in the image. */
export function withNordicLetters(image: GreyImage, { frame, letters }: ReadLine): Letter[] {
  const { blots, width } = blotsOf(image, frame);
  const bodies = blots.filter(
    ({ y, height }) => Math.abs(y - HEIGHT / 2) < height / 2 + 2 && height > HEIGHT / 6,
  );
  const printed = letters.filter(({ character }) => /[\p{L}\d&]/u.test(character));
  const distance = (body: Blot, letter: Letter) => Math.abs(body.x - letter.at * width);
  const bodyOf = (letter: Letter) =>
    bodies.length === printed.length
      ? bodies.sort((a, b) => a.x - b.x)[printed.indexOf(letter)]
      : bodies.find((body) => distance(body, letter) < body.width / 2);
  const capitals = printed.filter(({ character }) => /[BDEFHIKLMNPRSTbdhkl]/.test(character));
  const capitalHeight = Math.max(...capitals.map((letter) => bodyOf(letter)?.height ?? 0), 0) || Infinity;

  return letters.map((letter) => {
    const plain = letter.character.normalize('NFD').charAt(0);
    const body = plain in WITH_DOTS ? bodyOf(letter) : undefined;
    // Letters that have run together cannot be told apart.
    if (!body || body.width > 1.25 * body.height || body.width < 0.4 * body.height) return letter;
    return { ...letter, character: markedForm(plain, body, blots, capitalHeight) ?? letter.character };
  });
}
