import type { TextLines } from './findTextLines';
import type { GreyImage } from './GreyImage';
import { findLargePrint, withoutDoubles } from './largePrint';
import { lineReader, meanConfidence } from './lineReader';
import type { Models } from './loadModels';

/** Even worn print is read with more confidence than this, when it is the right way up. */
const UPRIGHT = 0.8;

/** The vote on which way is up can be wrong, so print that reads as noise is tried the other way. */
export function uprightReader(models: Models) {
  const readLines = lineReader(models);

  async function readOneWay(image: GreyImage, found: TextLines, upsideDown: boolean) {
    const flip = upsideDown ? Math.PI : 0;
    const tilt = found.angle + flip;
    const frames = found.lines.map((line) => ({ ...line, angle: line.angle + flip }));
    const large = await findLargePrint(models, image, frames, tilt);
    const lines = withoutDoubles(await readLines(image, [...frames, ...large]), large);
    return { lines, tilt, confidence: meanConfidence(lines.flatMap(({ letters }) => letters)) };
  }

  return async (image: GreyImage, found: TextLines, seemsUpsideDown: boolean) => {
    const first = await readOneWay(image, found, seemsUpsideDown);
    if (first.confidence >= UPRIGHT) return first;
    const second = await readOneWay(image, found, !seemsUpsideDown);
    return second.confidence > first.confidence ? second : first;
  };
}
