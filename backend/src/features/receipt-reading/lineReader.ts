import type { Frame } from './Frame';
import { cutOut, type GreyImage, stretched } from './GreyImage';
import { type Letter, lineDecoder } from './lineDecoder';
import type { Models } from './loadModels';
import { measurePrint, type Print } from './measurePrint';
import type { Network } from './startNetwork';
import { withLostDecimalMark } from './withLostDecimalMark';

/** The recogniser takes lines of this height, and looks for a character every `STEP` pixels. */
const HEIGHT = 48;
const STEP = 8;
/** With strokes closer than this it drops characters, and with more room it only takes longer. */
const STROKE_PITCH = 11.5;
/** Print that is this much fainter than the rest shows through from the back of the paper. */
const FAINTEST = 0.25;
const DOUBTFUL = 0.8;
/** Bounds the time that one image can take. */
const MOST_LINES = 400;

export interface ReadLine {
  frame: Frame;
  letters: Letter[];
}

export const meanConfidence = (letters: readonly Letter[]) =>
  letters.reduce((sum, { confidence }) => sum + confidence, 0) / Math.max(1, letters.length);

const hasDoubtfulFigure = (letters: readonly Letter[]) =>
  letters.length <= 24 &&
  letters.some(({ character }) => /\d/.test(character)) &&
  letters.some(({ confidence }) => confidence < DOUBTFUL);

export function lineReader({ recognisers, alphabet }: Models) {
  const decode = lineDecoder(alphabet);

  async function readOne(recognise: Network, image: GreyImage, frame: Frame, print: Print) {
    const read = async (crop: Frame, stretch: number) => {
      const steps = Math.max(2, Math.round((stretch * HEIGHT * frame.width) / frame.height / STEP));
      return decode(await recognise([stretched(cutOut(image, crop, steps * STEP, HEIGHT))]));
    };
    const stretch = Math.min(1.7, Math.max(0.8, STROKE_PITCH / (print.strokePitch * HEIGHT)));
    const first = await read(frame, stretch);
    if (!hasDoubtfulFigure(first)) return first;
    const second = await read({ ...frame, height: 0.85 * frame.height }, 1.35 * stretch);
    return meanConfidence(second) > meanConfidence(first) ? second : first;
  }

  return async (image: GreyImage, frames: readonly Frame[]): Promise<ReadLine[]> => {
    const measured = frames.map((frame) => ({ frame, print: measurePrint(image, frame) }));
    const contrasts = measured.map(({ print }) => print.contrast).sort((a, b) => b - a);
    const usualContrast = contrasts[contrasts.length >> 2] ?? 0;
    // The threads share one queue, longest first, so that they finish together.
    const waiting = measured
      .filter(({ print }) => print.contrast > FAINTEST * usualContrast)
      .sort((a, b) => b.frame.width - a.frame.width)
      .slice(0, MOST_LINES)
      .values();
    const lines: ReadLine[] = [];
    await Promise.all(
      recognisers.map(async (recognise) => {
        for (const { frame, print } of waiting) {
          lines.push({ frame, letters: withLostDecimalMark(await readOne(recognise, image, frame, print)) });
        }
      }),
    );
    return lines.filter(({ letters }) => letters.length > 0);
  };
}
