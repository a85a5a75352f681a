import type { PhotoHint } from '@hourwell/domain/receipts';
import { type GreyImage, levelsOf } from './GreyImage';

const DARKEST_PAPER = 80;
/** Sharp print goes from paper to ink within `NEAR` pixels, so looking `FAR` adds little. */
const [NEAR, FAR] = [2, 12];
const LEAST_SHARPNESS = 0.42;
/** Below this there is no print to be sharp or blurred. */
const LEAST_CONTRAST = 12;

/** How much the strongest edges change within a distance, across and down. */
function contrastWithin({ pixels, width }: GreyImage, distance: number): number[] {
  return [distance, distance * width].map((step) => {
    const changes = pixels.subarray(step).map((level, at) => Math.abs(level - (pixels[at] ?? 0)));
    return levelsOf(changes)(0.995);
  });
}

/** What the user could do better when taking the photo again. */
export function photoHintOf(photo: GreyImage): PhotoHint | null {
  if (levelsOf(photo.pixels)(0.97) < DARKEST_PAPER) return 'dark';
  const near = contrastWithin(photo, NEAR);
  const isBlurred = contrastWithin(photo, FAR).some(
    (far, direction) => far >= LEAST_CONTRAST && (near[direction] ?? 0) < LEAST_SHARPNESS * far,
  );
  return isBlurred ? 'blurred' : null;
}
