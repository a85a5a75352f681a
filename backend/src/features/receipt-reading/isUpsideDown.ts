import type { Frame } from './Frame';
import { cutOut, type GreyImage, stretched } from './GreyImage';
import type { Models } from './loadModels';

const [WIDTH, HEIGHT] = [192, 48];
const VOTERS = 12;

/** Lets the middles of the longest lines vote. */
export async function isUpsideDown(models: Models, image: GreyImage, lines: readonly Frame[]) {
  const [first, ...others] = [...lines]
    .sort((a, b) => b.width - a.width)
    .slice(0, VOTERS)
    .map((line) => ({ ...line, width: Math.min(line.width, 6 * line.height) }))
    .map((middle) => stretched(cutOut(image, middle, WIDTH, HEIGHT)));
  if (!first) return false;
  const votes = await models.classify([first, ...others]);
  return votes.reduce((lead, vote, at) => (at % 2 ? lead + vote : lead - vote), 0) > 0;
}
