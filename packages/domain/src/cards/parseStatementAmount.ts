import { parseMoney } from '../money';

/** Only the signs of the currency that the row names are read, so a column in another currency is noticed. */
const SIGNS: Record<string, string> = {
  SEK: 'kr',
  NOK: 'kr',
  DKK: 'kr',
  ISK: 'kr',
  EUR: '€',
  GBP: '£',
  USD: '$',
};

/** Also reads the ways of statements and spreadsheets: `1 295,00 kr`, `(129.00)` and `129,00-`. */
export function parseStatementAmount(text: string, currency: string) {
  const bare = text
    .toLowerCase()
    .replace(currency.toLowerCase(), '')
    .replace(SIGNS[currency] ?? '', '')
    .trim();
  return parseMoney(bare.replace(/^\((.*)\)$|^(.*\d)-$/, '-$1$2'), currency);
}
