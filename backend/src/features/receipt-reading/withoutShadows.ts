import { type GreyImage, levelsOf, resized } from './GreyImage';

/** Wider than the strokes of a heading, so that every cell sees some paper. */
const CELL = 24;
/** More would turn the grain of a dark table into print. */
const MOST_GAIN = 4;

/** Evens the light out, by dividing each pixel by the brightness of the paper around it. */
export async function withoutShadows(image: GreyImage): Promise<GreyImage> {
  const { width, height } = image;
  const [columns, rows] = [Math.ceil(width / CELL), Math.ceil(height / CELL)];
  const brightest = new Uint8Array(columns * rows);
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2) {
      const cell = ((y / CELL) | 0) * columns + ((x / CELL) | 0);
      brightest[cell] = Math.max(brightest[cell] ?? 0, image.pixels[y * width + x] ?? 0);
    }
  }
  const darkestPaper = Math.max(1, levelsOf(brightest)(0.95) / MOST_GAIN);
  const paper = await resized({ pixels: brightest, width: columns, height: rows }, width, height);
  const pixels = new Uint8Array(width * height);
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] = Math.min(
      255,
      ((image.pixels[at] ?? 0) * 255) / Math.max(darkestPaper, paper.pixels[at] ?? 0),
    );
  }
  return { pixels, width, height };
}
