import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { findTextLines } from './findTextLines';
import { toGrey } from './GreyImage';
import { findLargePrint, withoutDoubles } from './largePrint';
import { lineReader } from './lineReader';
import { loadModels } from './loadModels';
import { uprightReader } from './uprightReader';

const models = await loadModels();
const readLines = lineReader(models);

/** Each row is its text and its size. Gives the image and its lines from the top down. */
async function printed(...rows) {
  let y = 20;
  const print = rows.map(
    ([text, size = 24]) => `<text x="30" y="${(y += size + 20)}" font-size="${size}">${text}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="560" height="${y + 40}"
    font-family="Liberation Mono, DejaVu Sans Mono, Menlo, Consolas, monospace">${print.join('')}</svg>`;
  const image = await toGrey(sharp(Buffer.from(svg)).flatten({ background: 'white' }));
  const { lines } = await findTextLines(models, image);
  return { image, lines: lines.sort((a, b) => a.y - b.y) };
}

const textsOf = (lines) =>
  lines
    .sort((a, b) => a.frame.y - b.frame.y)
    .map(({ letters }) => letters.map(({ character }) => character).join(''));

test('a euro sign between euros and cents becomes a decimal mark, and other numbers get none', async () => {
  const { image, lines } = await printed(['Ticket 1840'], ['Croque 8€40'], ['Total 118€40']);
  expect(textsOf(await readLines(image, lines))).toEqual(['Ticket 1840', 'Croque 8,40', 'Total 118,40']);
});

test('print that was wrongly voted upside down is read the right way up', async () => {
  const rows = ['Dagens lunch 145,00', 'Kaffe och kaka 35,00', 'Att betala 180,00'];
  const { image, lines } = await printed(...rows.map((text) => [text]));
  const read = await uprightReader(models)(image, { lines, angle: 0 }, true);
  expect([read.tilt, textsOf(read.lines)]).toEqual([0, rows]);
});

describe('a logo', async () => {
  const { image, lines } = await printed(
    ['linden', 90],
    ['Storgatan 14 i Stockholm, plan 2'],
    ['Dagens lunch'],
    ['Kaffe och kaka'],
  );
  const [logo, ...body] = lines;

  test.each([
    ['missed', []],
    ['found in part', [{ ...logo, width: logo.width / 2 }]],
    ['found', [logo]],
  ])('that was %s among the small print is read once, and whole', async (_, found) => {
    const large = await findLargePrint(models, image, [...found, ...body], 0);
    const read = withoutDoubles(await readLines(image, [...found, ...body, ...large]), large);
    expect(textsOf(read)).toEqual(['linden', ...textsOf(await readLines(image, body))]);
  });
});
