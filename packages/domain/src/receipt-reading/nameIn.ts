import { entriesOf, fold } from './fold';
import type { Language } from './languages';
import { meanOf, type Row } from './Row';

/** The part of a row that could be a name. */
export interface Name {
  text: string;
  confidence: number;
  height: number;
  /** It follows words such as `Welcome to`. */
  isGreeted: boolean;
}

const WEB_ADDRESS = /ww[w.]|https?:|[a-z\d]@[a-z]/;
/** A registration, shop or telephone number, and all that follows it. */
const NUMBER_ONWARDS =
  /[(#]? ?(\b(co|reg|org|tel|tlf|puh\w*|no|nr)\b[ .:-]*)*(\b[a-z]{1,3})?\d[\d -]{3,}\d.*|#\d.*| # .*/;

/** Inside a word, a 0 or a 1 is a misread letter. */
const withLettersRepaired = (name: string) =>
  name
    .replace(/(?<=\p{Ll}{2})11?(?![\d.,-])/gu, (ones) => 'l'.repeat(ones.length))
    .replace(/(?<=\p{L})[01](?=\p{Ll})/gu, (digit) => (digit === '0' ? 'o' : 'l'))
    .replace(/(?<=\p{Lu})1(?=\p{Lu})|(?<!\d)0(?=\p{L}{2})|(?<=\p{Lu})0(?=[\p{Lu}.])(?!\.\d)/gu, (digit) =>
      digit === '0' ? 'O' : 'I',
    );

/** Finds a greeting at the start of folded text. Its capital is often misread. */
export function greetingPattern(languages: readonly Language[]): RegExp {
  const greetings = languages.flatMap(({ words }) => entriesOf(words.welcome));
  return new RegExp(
    `^\\W*\\w(${greetings.map((words) => words.slice(1).replaceAll(' ', ' ?')).join('|')})\\b`,
  );
}

/** Cuts greetings, numbers and the street away. Null when no name is left. */
export function nameIn(
  row: Row,
  languages: readonly Language[],
  { cutStreet }: { cutStreet: boolean },
): Name | null {
  const clearest = Math.max(...row.phrases.map(({ confidences }) => meanOf(confidences)));
  const phrases = row.phrases.filter(({ confidences }) => meanOf(confidences) > clearest - 0.2);
  const printed = phrases
    .map(({ text }) => text)
    .join(' ')
    .replace(/^#\d+/, '');
  const folded = fold(printed);
  if (WEB_ADDRESS.test(folded)) return null;

  const greeting = greetingPattern(languages).exec(folded);
  const streets = cutStreet ? languages.flatMap(({ street }) => street ?? []) : [];
  const ends = [NUMBER_ONWARDS, ...streets].map((pattern) => folded.search(pattern));
  const text = printed
    .slice(greeting?.[0].length, Math.min(printed.length, ...ends.filter((index) => index >= 0)))
    .replace(/^[^\p{L}\d&(]+|[^\p{L}\d.)&+:]+$/gu, '');
  if (!/\p{L}.*[\p{L}\d]/u.test(text)) return null;
  return {
    text: withLettersRepaired(text),
    confidence: meanOf(phrases.flatMap(({ confidences }) => confidences)),
    height: Math.max(...phrases.map(({ height }) => height)),
    isGreeted: greeting !== null,
  };
}
