import sharp, { type Sharp } from 'sharp';
import { type Frame, turn } from './Frame';

/** One byte a pixel, row by row. */
export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function toGrey(pipeline: Sharp): Promise<GreyImage> {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export const resized = (image: GreyImage, width: number, height: number) =>
  toGrey(
    sharp(image.pixels, { raw: { width: image.width, height: image.height, channels: 1 } }).resize(
      Math.max(1, Math.round(width)),
      Math.max(1, Math.round(height)),
      { fit: 'fill', kernel: 'linear' },
    ),
  );

/** Cuts a frame out upright at the given size. The image's edge continues outside it. */
export function cutOut(image: GreyImage, frame: Frame, width: number, height: number): GreyImage {
  const { pixels: source, width: stride } = image;
  const across = turn({ x: frame.width / width, y: 0 }, frame.angle);
  const down = turn({ x: 0, y: frame.height / height }, frame.angle);
  const [lastX, lastY] = [image.width - 1.001, image.height - 1.001];
  const pixels = new Uint8Array(width * height);
  for (let row = 0, at = 0; row < height; row++) {
    const startX = frame.x - 0.5 + down.x * (row + 0.5 - height / 2) + across.x * (0.5 - width / 2);
    const startY = frame.y - 0.5 + down.y * (row + 0.5 - height / 2) + across.y * (0.5 - width / 2);
    for (let column = 0; column < width; column++) {
      const x = Math.max(0, Math.min(lastX, startX + across.x * column));
      const y = Math.max(0, Math.min(lastY, startY + across.y * column));
      const corner = (y | 0) * stride + (x | 0);
      const right = x - (x | 0);
      const above = (source[corner] ?? 0) * (1 - right) + (source[corner + 1] ?? 0) * right;
      const below = (source[corner + stride] ?? 0) * (1 - right) + (source[corner + stride + 1] ?? 0) * right;
      pixels[at++] = above + (below - above) * (y - (y | 0)) + 0.5;
    }
  }
  return { pixels, width, height };
}

/** Gives the level below which a share of the pixels lie. */
export function levelsOf(pixels: Uint8Array): (share: number) => number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < pixels.length; at++) {
    const level = pixels[at] ?? 0;
    counts[level] = (counts[level] ?? 0) + 1;
  }
  return (share) => {
    let seen = 0;
    return counts.findIndex((count) => (seen += count) >= share * pixels.length);
  };
}

/** Makes the darkest ink black and the paper white, without blowing the grain of blank paper up. */
export function stretched(image: GreyImage): GreyImage {
  const levelAt = levelsOf(image.pixels);
  const paper = levelAt(0.9);
  const range = Math.max(48, paper - levelAt(0.01));
  const table = Uint8ClampedArray.from({ length: 256 }, (_, level) => 255 - ((paper - level) * 255) / range);
  const pixels = new Uint8Array(image.pixels.length);
  for (let at = 0; at < pixels.length; at++) pixels[at] = table[image.pixels[at] ?? 0] ?? 0;
  return { ...image, pixels };
}
