import { cornersOf, type Frame, frameAround, turn } from './Frame';

function touches(a: Frame, b: Frame): boolean {
  const apart = turn({ x: b.x - a.x, y: b.y - a.y }, -(a.width > b.width ? a : b).angle);
  const [lower, higher] = [Math.min(a.height, b.height), Math.max(a.height, b.height)];
  return (
    higher < 1.4 * lower && Math.abs(apart.y) < 0.2 * lower && Math.abs(apart.x) < (a.width + b.width) / 2
  );
}

/** Joins the overlapping pieces of a line, since a character that lies in both would be read twice. */
export function joinTouching(pieces: readonly Frame[], angle: number): Frame[] {
  const lines: Frame[] = [];
  for (const piece of [...pieces].sort((a, b) => turn(a, -angle).x - turn(b, -angle).x)) {
    const line = lines.find((earlier) => touches(earlier, piece));
    if (line) {
      const longer = line.width > piece.width ? line : piece;
      lines[lines.indexOf(line)] = frameAround([line, piece].flatMap(cornersOf), longer.angle);
    } else {
      lines.push(piece);
    }
  }
  return lines;
}
