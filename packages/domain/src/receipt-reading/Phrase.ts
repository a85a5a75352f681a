/** Words printed close together on one line, as text recognition found them on the upright receipt. */
export interface Phrase {
  text: string;
  /** From 0 to 1, for each character of `text`. */
  confidences: number[];
  /** The centre of its box, in pixels. */
  x: number;
  y: number;
  width: number;
  height: number;
  /** What is left of the tilt just here, in radians clockwise: paper curls. */
  angle: number;
}
