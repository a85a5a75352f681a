export interface Point {
  x: number;
  y: number;
}

/** A rectangle by its centre, turned clockwise by `angle` radians. */
export interface Frame extends Point {
  width: number;
  height: number;
  angle: number;
}

export function turn({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export const cornersOf = (frame: Frame): Point[] =>
  [-0.5, 0.5].flatMap((across) =>
    [-0.5, 0.5].map((down) => {
      const offset = turn({ x: across * frame.width, y: down * frame.height }, frame.angle);
      return { x: frame.x + offset.x, y: frame.y + offset.y };
    }),
  );

/** The smallest frame at this angle that holds all the points. */
export function frameAround(points: readonly Point[], angle: number): Frame {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    const along = x * cos + y * sin;
    const down = y * cos - x * sin;
    left = Math.min(left, along);
    right = Math.max(right, along);
    top = Math.min(top, down);
    bottom = Math.max(bottom, down);
  }
  const centre = turn({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...centre, width: right - left, height: bottom - top, angle };
}

export const grown = (frame: Frame, margin: number): Frame => ({
  ...frame,
  width: frame.width + 2 * margin,
  height: frame.height + 2 * margin,
});
