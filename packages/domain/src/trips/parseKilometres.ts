import { parseDecimalDigits } from '../input';

/** Reads `12,5`, `12.5 km` and `48 210`. `48,210` could be 48 km or 48,210 km, and gives null. */
export function parseKilometres(text: string): number | null {
  const digits = parseDecimalDigits(text.trim().replace(/km$/i, ''));
  if (!digits || digits.negative || digits.fraction.length > 2 || digits.whole.length > 7) return null;
  return Number(`${digits.whole}.${digits.fraction}`);
}
