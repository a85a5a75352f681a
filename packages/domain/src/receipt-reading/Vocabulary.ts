import { distance } from 'fastest-levenshtein';
import { bestFirst, sumOf } from './Finding';
import { entriesOf, lettersOf } from './fold';
import type { Language, Meaning } from './languages';

/** What the words of a row mean. */
export interface Wording {
  /** In the order in which they are printed. */
  meanings: Meaning[];
  /** How many letters belong to no known word, as those of an item's name do. */
  unknownLetters: number;
  knownLetters: number;
}

export type Vocabulary = (folded: string) => Wording;

interface Match {
  start: number;
  end: number;
  term: string;
  score: number;
}

const LONGEST_TERM = 24;
const LOOKALIKES: Record<string, string> = { 0: 'o', 1: 'l', 5: 's' };

const allowedSlips = (term: string) => (term.length >= 10 ? 2 : term.length >= 5 ? 1 : 0);

/** Till type draws u, v and w much alike. */
const withOneU = (letters: string) => letters.replace(/[vw]/g, 'u');

const wordsOf = (folded: string) =>
  withOneU(folded)
    .replace(/([a-z])([015])(?=[a-z])/g, (_, before: string, digit: string) => before + LOOKALIKES[digit])
    .match(/[a-z]+/g) ?? [];

/** Recognition drops and adds spaces and misreads letters, so terms are sought in the letters alone. */
export function vocabularyOf(languages: readonly Language[]): Vocabulary {
  const meaningsByTerm = new Map<string, Meaning[]>();
  for (const [meaning, list] of languages.flatMap(({ words }) => Object.entries(words))) {
    for (const term of entriesOf(list).map(lettersOf).map(withOneU)) {
      meaningsByTerm.set(term, [...(meaningsByTerm.get(term) ?? []), meaning as Meaning]);
    }
  }
  // Short titles and trades are a letter away from too many names: Chick, Quest, Shore.
  const longTerms = [...meaningsByTerm]
    .filter(
      ([term, meanings]) => term.length > 5 || meanings.some((one) => one !== 'heading' && one !== 'trade'),
    )
    .map(([term]) => term)
    .filter(allowedSlips);
  const resembling = (text: string) =>
    longTerms.filter(
      (term) =>
        Math.abs(term.length - text.length) <= allowedSlips(term) &&
        distance(term, text) <= allowedSlips(term),
    );

  function matchesIn(letters: string, breaks: ReadonlySet<number>): Match[] {
    const matches: Match[] = [];
    for (let start = 0; start < letters.length; start++) {
      for (let end = start + 1; end <= Math.min(letters.length, start + LONGEST_TERM); end++) {
        const text = letters.slice(start, end);
        const isWhole = breaks.has(start) && breaks.has(end);
        // `Total tax` is not `Totalt ax`.
        const borrowsLetter = breaks.has(end - 1) && !breaks.has(end);
        const terms = meaningsByTerm.has(text) ? [text] : isWhole ? resembling(text) : [];
        for (const term of terms) {
          matches.push({
            start,
            end,
            term,
            score: term.length - 2.1 * distance(term, text) + (isWhole ? 0.5 : 0) - Number(borrowsLetter),
          });
        }
      }
    }
    return matches;
  }

  function wordingOf(folded: string): Wording {
    const words = wordsOf(folded);
    const letters = words.join('');
    let position = 0;
    const breaks = new Set([0, ...words.map((word) => (position += word.length))]);
    const taken: Match[] = [];
    for (const match of bestFirst(matchesIn(letters, breaks))) {
      const { start, end, term } = match;
      // A short term counts only as a word of its own, or fused to a term that is already found.
      const freeEnds = Number(breaks.has(start)) + Number(breaks.has(end));
      if (freeEnds < (term.length >= 5 ? 1 : 2)) continue;
      if (taken.some((other) => other.start < end && start < other.end)) continue;
      taken.push(match);
      breaks.add(start).add(end);
    }
    const knownLetters = sumOf(taken.map(({ start, end }) => end - start));
    return {
      meanings: taken.sort((a, b) => a.start - b.start).flatMap(({ term }) => meaningsByTerm.get(term) ?? []),
      unknownLetters: letters.length - knownLetters,
      knownLetters,
    };
  }

  // Every field asks about the same rows.
  const wordings = new Map<string, Wording>();
  return (folded) => {
    const wording = wordings.get(folded) ?? wordingOf(folded);
    wordings.set(folded, wording);
    return wording;
  };
}
