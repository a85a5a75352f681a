import { findPatches } from './findPatches';
import { type Frame, frameAround, grown, type Point, turn } from './Frame';
import { cutOut, type GreyImage, resized, stretched } from './GreyImage';
import type { Models } from './loadModels';

/** The detector marks only the core of a line; this says how far to grow it back. */
const UNCLIP = 1.5;
const LIKELY_PIXEL = 0.3;
const LIKELY_LINE = 0.5;

/** The direction in which the points spread the most. */
function directionOf(points: readonly Point[]): number {
  let [sumX, sumY, xx, yy, xy] = [0, 0, 0, 0, 0];
  for (const { x, y } of points) {
    sumX += x;
    sumY += y;
    xx += x * x;
    yy += y * y;
    xy += x * y;
  }
  const count = points.length;
  return Math.atan2(2 * (xy - (sumX * sumY) / count), xx - yy - (sumX ** 2 - sumY ** 2) / count) / 2;
}

function lineAround(core: readonly Point[]): Frame {
  const slanted = frameAround(core, directionOf(core));
  // A word of two or three letters has no direction of its own.
  const frame = grown(slanted.width > 4 * slanted.height ? slanted : frameAround(core, 0), 0.5);
  const line = grown(frame, (UNCLIP * frame.width * frame.height) / (2 * (frame.width + frame.height)));
  // A clipped first or last character is misread, while paper beside it does no harm.
  return { ...line, width: line.width + 0.25 * line.height };
}

/** Finds the lines within `view` at about `scale`, and gives them in the image's own coordinates. */
export async function detectLines(
  models: Models,
  image: GreyImage,
  view: Frame,
  scale: number,
): Promise<Frame[]> {
  const inBlocks = (size: number) => Math.ceil((size * scale) / 32) * 32;
  const [width, height] = [inBlocks(view.width), inBlocks(view.height)];
  const scaled = await resized(image, image.width * scale, image.height * scale);
  const window = { x: view.x * scale, y: view.y * scale, width, height, angle: view.angle };
  const likelihood = await models.detect([stretched(cutOut(scaled, window, width, height))]);
  const meanOver = (core: Point[]) =>
    core.reduce((sum, { x, y }) => sum + (likelihood[y * width + x] ?? 0), 0) / core.length;

  return findPatches(width, height, (at) => (likelihood[at] ?? 0) > LIKELY_PIXEL)
    .filter((core) => core.length >= 12 && meanOver(core) > LIKELY_LINE)
    .map(lineAround)
    .map((line) => {
      const offset = turn({ x: line.x + 0.5 - width / 2, y: line.y + 0.5 - height / 2 }, view.angle);
      return {
        x: view.x + offset.x / scale,
        y: view.y + offset.y / scale,
        width: line.width / scale,
        height: line.height / scale,
        angle: line.angle + view.angle,
      };
    });
}
