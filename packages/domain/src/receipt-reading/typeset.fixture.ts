import type { Phrase } from './Phrase';

const CHARACTER_WIDTH = 12;
const LINE_HEIGHT = 24;

/** The phrases that recognition would find on this text printed by a till, for tests. `slope` bends the paper. */
export function typeset(receipt: string, slope = 0): Phrase[] {
  return receipt.split('\n').flatMap((line, row) =>
    [...line.matchAll(/\S+( \S+)*/g)].map(({ 0: text, index }) => {
      const x = (index + text.length / 2) * CHARACTER_WIDTH;
      return {
        text,
        confidences: Array.from({ length: text.length }, () => 0.98),
        x,
        y: row * 1.2 * LINE_HEIGHT + slope * x,
        width: text.length * CHARACTER_WIDTH,
        height: LINE_HEIGHT,
        angle: Math.atan(slope),
      };
    }),
  );
}
