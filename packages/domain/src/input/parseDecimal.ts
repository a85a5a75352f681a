/** A typed number split into digits, so that no float comes between the text and its value. */
export interface DecimalDigits {
  negative: boolean;
  whole: string;
  fraction: string;
}

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
];

/** Reads `1234.5`, `1 234,5`, `1,234.5` and `1.234,5` alike. A lone separator is the decimal mark. */
export function parseDecimalDigits(text: string): DecimalDigits | null {
  const trimmed = text.trim();
  if (trimmed.length > 24) return null;
  const unsigned = trimmed.replace(/^[-+−–]\s*/, '');
  const match = [PLAIN, ...GROUPED].map((form) => form.exec(unsigned)).find(Boolean);
  if (!match || !/\d/.test(unsigned)) return null;
  return {
    negative: /^[-−–]/.test(trimmed),
    whole: (match[1] ?? '').replace(/\D/g, '') || '0',
    fraction: match[2] ?? '',
  };
}

export function parseDecimal(text: string): number | null {
  const digits = parseDecimalDigits(text);
  if (!digits) return null;
  const size = Number(`${digits.whole}.${digits.fraction}`);
  return digits.negative ? 0 - size : size;
}
