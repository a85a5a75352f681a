import { type GreyImage, levelsOf, resized } from './GreyImage';

const CELL = 6;
/** In cells. Anything dark that is narrower than twice this is print; anything wider is shadow. */
const REACH = 3;
/** More would turn the grain of a dark table into print. */
const MOST_GAIN = 4;

function brightestPerCell({ pixels, width, height }: GreyImage): GreyImage {
  const [columns, rows] = [Math.ceil(width / CELL), Math.ceil(height / CELL)];
  const brightest = new Uint8Array(columns * rows);
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2) {
      const cell = ((y / CELL) | 0) * columns + ((x / CELL) | 0);
      brightest[cell] = Math.max(brightest[cell] ?? 0, pixels[y * width + x] ?? 0);
    }
  }
  return { pixels: brightest, width: columns, height: rows };
}

/** Gives each pixel the brightest or the darkest level within reach. */
function spread(image: GreyImage, pick: (a: number, b: number) => number): GreyImage {
  // It writes rows as columns, so doing it twice covers both directions and turns the image back.
  function alongRows({ pixels, width, height }: GreyImage): GreyImage {
    const result = new Uint8Array(pixels.length);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        let level = pixels[y * width + x] ?? 0;
        for (let near = Math.max(0, x - REACH); near <= Math.min(width - 1, x + REACH); near++) {
          level = pick(level, pixels[y * width + near] ?? 0);
        }
        result[x * height + y] = level;
      }
    }
    return { pixels: result, width: height, height: width };
  }
  return alongRows(alongRows(image));
}

/** Evens the light out, by dividing each pixel by the brightness of the paper around it. */
export async function withoutShadows(image: GreyImage): Promise<GreyImage> {
  const { width, height } = image;
  // Spreading the bright wipes the print out; spreading the dark again puts a shadow's edge back.
  const light = spread(spread(brightestPerCell(image), Math.max), Math.min);
  const darkestPaper = Math.max(1, levelsOf(light.pixels)(0.95) / MOST_GAIN);
  const paper = await resized(light, width, height);
  const pixels = new Uint8Array(width * height);
  for (let at = 0; at < pixels.length; at++) {
    const gain = 255 / Math.max(darkestPaper, paper.pixels[at] ?? 0);
    pixels[at] = Math.min(255, (image.pixels[at] ?? 0) * gain);
  }
  return { pixels, width, height };
}
