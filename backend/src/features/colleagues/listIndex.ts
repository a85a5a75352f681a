import { type Colleague, COLLEAGUE_STATUSES, type ColleagueStatus } from '@hourwell/domain/colleagues';
import { withoutAccents, wordsIn } from '@hourwell/domain/input';
import { narrowestPrefix, prefixesOf } from '../dimensions/searchWords';

const plainWords = (text: string) => wordsIn(withoutAccents(text));

/** The signs that follow z, for the Nordic letters that do. */
const AFTER_Z: Record<string, string> = { å: '{', ä: '|', æ: '|', ö: '}', ø: '}' };
const SORTED_LETTERS = 40;
const MOST_WORDS = 8;

const rankOf = (status: ColleagueStatus) => COLLEAGUE_STATUSES.indexOf(status);

/** A text that sorts by status, then by name. */
export function placeInList({ status, name }: Colleague) {
  const letters = [...name.normalize().toLowerCase()].slice(0, SORTED_LETTERS);
  return rankOf(status) + withoutAccents(letters.map((letter) => AFTER_Z[letter] ?? letter).join(''));
}

export const placesOfStatus = (status: ColleagueStatus) => ({
  from: String(rankOf(status)),
  before: String(rankOf(status) + 1),
});

const withInitial = (prefix: string, [initial]: string) => `${prefix} ${initial}`;

/** Each beginning of a word, alone and with another word's initial, which narrows a common name. */
export function searchTerms(name: string) {
  const words = plainWords(name).slice(0, MOST_WORDS);
  const pairs = words.flatMap((word, index) =>
    words.flatMap((other, at) =>
      at === index ? [] : prefixesOf([word]).flatMap((prefix) => (prefix ? withInitial(prefix, other) : [])),
    ),
  );
  return [...new Set(['', ...prefixesOf(words), ...pairs])];
}

/** The term that the index is asked for, and the test of the names that it gives. */
export function nameSearch(search: string) {
  const sought = plainWords(search).sort((a, b) => b.length - a.length);
  const prefix = narrowestPrefix(sought);
  return {
    term: sought[1] ? withInitial(prefix, sought[1]) : prefix,
    matches: (name: string) =>
      sought.every((start) => plainWords(name).some((word) => word.startsWith(start))),
  };
}
