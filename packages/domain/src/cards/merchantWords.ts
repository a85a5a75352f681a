import { withoutAccents } from '../input';

// Company forms, articles and payment services, which tell nothing about who the merchant is.
const FILLERS = new Set(
  'ab ag aps as asa bv co com gmbh hb inc kb llc ltd oy oyj sa sarl sas and och the izettle klarna paypal sq sumup www zettle'.split(
    ' ',
  ),
);

/** The telling words of a merchant's name, without case, accents or shop numbers. */
export const merchantWords = (name: string) =>
  withoutAccents(name.normalize('NFKC'))
    .toLowerCase()
    .split(/[^\p{L}]+/u)
    .filter((word) => word.length > 1 && !FILLERS.has(word));

// Statements cut names short and run their words together.
const begins = (word: string, start: string) =>
  word === start || (start.length > 3 && word.startsWith(start));

export function merchantsAgree(one: string, other: string): boolean {
  const otherWords = merchantWords(other);
  return merchantWords(one).some((a) => otherWords.some((b) => begins(a, b) || begins(b, a)));
}
