import type { Phrase } from '@hourwell/domain/receipt-reading';
import { findTextLines } from './findTextLines';
import { turn } from './Frame';
import type { GreyImage } from './GreyImage';
import { isUpsideDown } from './isUpsideDown';
import { loadModels } from './loadModels';
import { uprightReader } from './uprightReader';
import { withNordicLetters } from './withNordicLetters';
import { withoutShadows } from './withoutShadows';

/** Spelling matters only in the merchant's name, which is among this many lines from the top. */
const NAME_LINES = 8;

/** Finds the print in a photo, whichever way up it is. */
export type TextReader = (photo: GreyImage) => Promise<Phrase[]>;

export async function loadTextReader(): Promise<TextReader> {
  const models = await loadModels();
  const readUpright = uprightReader(models);

  const read: TextReader = async (photo) => {
    const image = await withoutShadows(photo);
    const found = await findTextLines(models, image);
    const { lines, tilt } = await readUpright(image, found, await isUpsideDown(models, image, found.lines));
    return lines
      .map((line) => ({ line, place: turn(line.frame, -tilt) }))
      .sort((a, b) => a.place.y - b.place.y)
      .map(({ line, place }, index) => {
        const letters = index < NAME_LINES ? withNordicLetters(image, line) : line.letters;
        return {
          ...line.frame,
          ...place,
          angle: line.frame.angle - tilt,
          text: letters.map(({ character }) => character).join(''),
          confidences: letters.map(({ confidence }) => confidence),
        };
      });
  };

  // One photo keeps every thread busy, so photos take turns.
  let lastInTurn: Promise<unknown> = Promise.resolve();
  return (photo) => {
    const phrases = lastInTurn.then(() => read(photo));
    lastInTurn = Promise.allSettled([phrases]);
    return phrases;
  };
}
