import { withoutAccents, wordsIn } from '@hourwell/domain/input';

const MAX_PREFIX = 12;

const prefixOf = (word: string, length: number) => [...word].slice(0, length).join('');

/** The words of a value. `P-100` is also found as `p100`, and `Malmö` as `malmo`. */
export const wordsOf = ({ code, name }: { code: string; name: string }) => [
  ...wordsIn(`${code} ${name} ${withoutAccents(name)}`),
  wordsIn(code).join(''),
];

/** Every beginning of the words, the empty one included, which an empty search asks for. */
export const prefixesOf = (words: string[]) => [
  ...new Set(
    words.flatMap((word) => Array.from({ length: MAX_PREFIX + 1 }, (_, length) => prefixOf(word, length))),
  ),
];

/** The stored prefix that is likely to leave the fewest values. */
export const narrowestPrefix = (words: string[]) =>
  prefixOf(
    words.reduce((longest, word) => (word.length > longest.length ? word : longest), ''),
    MAX_PREFIX,
  );
