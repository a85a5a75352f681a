import { detectLines } from './detectLines';
import { cornersOf, type Frame, frameAround, grown } from './Frame';
import type { GreyImage } from './GreyImage';
import { joinTouching } from './joinTouching';
import type { Models } from './loadModels';

/** The first look is at this many pixels, which is enough for most receipts. */
const GLANCE_PIXELS = 400_000;
/** Bounds the time and the memory of a closer look. */
const MOST_PIXELS = 1_000_000;
/** Lines lower than this many pixels run together or are missed. */
const LOWEST_LINE = 13;
const GOOD_LINE = 19;
/** Print that fills less of the photo than this may be too small for a glance to have found it all. */
const LEAST_SHARE = 0.25;
const MOST_TILT = (6 * Math.PI) / 180;

export interface TextLines {
  lines: Frame[];
  /** The direction of reading, or its opposite. */
  angle: number;
}

const isLong = (line: Frame) => line.width > 3 * line.height;

/** The mean direction by length. Angles are doubled, since a line and its opposite are the same line. */
function commonAngle(lines: readonly Frame[]): number {
  const sum = (part: (angle: number) => number) =>
    lines.reduce((total, line) => total + line.width * part(2 * line.angle), 0);
  return Math.atan2(sum(Math.sin), sum(Math.cos)) / 2;
}

const along = (angle: number, lines: readonly Frame[]) =>
  lines.filter((line) => Math.abs(Math.cos(line.angle - angle)) > 0.9);

const areaOf = ({ width, height }: Pick<Frame, 'width' | 'height'>) => width * height;

/** Looks at the whole image in this many pixels, for where the print lies and how. */
async function survey(models: Models, image: GreyImage, pixels: number) {
  const { width, height } = image;
  const scale = Math.min(2, Math.sqrt(pixels / areaOf(image)));
  const lines = await detectLines(
    models,
    image,
    { x: width / 2, y: height / 2, width, height, angle: 0 },
    scale,
  );
  const long = along(commonAngle(lines.filter(isLong)), lines.filter(isLong));
  const angle = commonAngle(long);
  const lineHeight = long.map((line) => line.height).sort((a, b) => a - b)[long.length >> 1];
  if (!lineHeight) return null;
  return {
    lines,
    angle,
    scale,
    lineHeight,
    print: grown(frameAround(lines.flatMap(cornersOf), angle), 2 * lineHeight),
  };
}

/** Takes a quick look, and closer ones only if the print is small, tilted or sideways. */
export async function findTextLines(models: Models, image: GreyImage): Promise<TextLines> {
  const glance = await survey(models, image, GLANCE_PIXELS);
  const isEnough = glance && areaOf(glance.print) >= LEAST_SHARE * areaOf(image);
  const seen = isEnough ? glance : ((await survey(models, image, MOST_PIXELS)) ?? glance);
  if (!seen) return { lines: [], angle: 0 };

  const { angle, scale, lineHeight, print } = seen;
  const closer = Math.min(
    Math.max(scale, GOOD_LINE / lineHeight),
    Math.sqrt(MOST_PIXELS / areaOf(print)),
    2.5,
  );
  const isPlain = Math.abs(angle) < MOST_TILT && lineHeight * scale >= LOWEST_LINE;
  const lines = isPlain ? seen.lines : await detectLines(models, image, print, closer);
  return { lines: joinTouching(along(angle, lines), angle), angle };
}
