import type { Point } from './Frame';

/** The groups of touching pixels for which `isSet` holds. */
export function findPatches(width: number, height: number, isSet: (at: number) => boolean): Point[][] {
  const seen = new Uint8Array(width * height);
  const patches: Point[][] = [];
  const add = (patch: Point[], x: number, y: number) => {
    const at = y * width + x;
    if (x < 0 || x >= width || y < 0 || y >= height || seen[at] || !isSet(at)) return;
    seen[at] = 1;
    patch.push({ x, y });
  };
  for (let at = 0; at < seen.length; at++) {
    if (seen[at] || !isSet(at)) continue;
    const patch: Point[] = [];
    add(patch, at % width, Math.floor(at / width));
    // The loop also reaches the points that it adds.
    for (const { x, y } of patch) {
      add(patch, x - 1, y);
      add(patch, x + 1, y);
      add(patch, x, y - 1);
      add(patch, x, y + 1);
    }
    patches.push(patch);
  }
  return patches;
}
