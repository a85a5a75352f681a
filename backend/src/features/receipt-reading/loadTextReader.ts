import type { Phrase } from '@hourwell/domain/receipt-reading';
import { findTextLines } from './findTextLines';
import { turn } from './Frame';
import type { GreyImage } from './GreyImage';
import { isUpsideDown } from './isUpsideDown';
import { findLargePrint, withoutDoubles } from './largePrint';
import { lineReader } from './lineReader';
import { loadModels } from './loadModels';
import { withNordicLetters } from './withNordicLetters';
import { withoutShadows } from './withoutShadows';

/** Spelling matters only in the merchant's name, which is among this many lines from the top. */
const NAME_LINES = 8;

/** Finds the print in a photo, whichever way up it is. */
export type TextReader = (photo: GreyImage) => Promise<Phrase[]>;

export async function loadTextReader(): Promise<TextReader> {
  const models = await loadModels();
  const readLines = lineReader(models);

  const read: TextReader = async (photo) => {
    const image = await withoutShadows(photo);
    const found = await findTextLines(models, image);
    const flip = (await isUpsideDown(models, image, found.lines)) ? Math.PI : 0;
    const tilt = found.angle + flip;
    const upright = found.lines.map((line) => ({ ...line, angle: line.angle + flip }));
    const large = await findLargePrint(models, image, upright, tilt);
    return withoutDoubles(await readLines(image, [...upright, ...large]), large)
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
