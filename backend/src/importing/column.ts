import { parseClockTime } from '@hourwell/domain/calendar';
import { parseDecimal, plainWord } from '@hourwell/domain/input';
import { minutes, parseDuration } from '@hourwell/domain/minutes';
import { currencySchema } from '@hourwell/domain/money';
import type { Person } from '@hourwell/domain/people';
import { personIdOf } from '../features/people/personIdOf';
import { type DateOrder, parseDate } from './parseDate';

/** Says what is wrong with a cell. The import adds file, row and column. */
export class CellError extends Error {}

export interface CellSurroundings {
  people: Map<string, Person>;
  dateOrder: DateOrder;
}

export interface Column<Value> {
  /** Whether the file must have the column. */
  required: boolean;
  /** What messages call it, when that is not its name. */
  heading?: string;
  aliases: string[];
  read(text: string, around: CellSurroundings): Value;
  /** An empty cell, or no such column, gives null. */
  optional(): Column<Value | null>;
  /** Other headings for it, such as the Swedish one. */
  alias(...headings: string[]): Column<Value>;
}

function columnOf<Value>(
  parts: Pick<Column<Value>, 'required' | 'heading' | 'aliases' | 'read'>,
): Column<Value> {
  return {
    ...parts,
    optional: () =>
      columnOf({
        ...parts,
        required: false,
        read: (text, around) => (text ? parts.read(text, around) : null),
      }),
    alias: (...headings) => columnOf({ ...parts, aliases: [...parts.aliases, ...headings] }),
  };
}

/** `expected` ends the sentence "“x” is not …", which is shown when `parse` gives nothing. */
const custom = <Value>(
  expected: string,
  parse: (text: string, around: CellSurroundings) => Value | null | undefined,
) =>
  columnOf<Value>({
    required: true,
    aliases: [],
    read(text, around) {
      if (!text) throw new CellError(`Empty; expected ${expected}`);
      if (/\p{Cc}/u.test(text)) throw new CellError('Holds an invisible control character; type it again');
      const value = parse(text, around) ?? null;
      if (value === null) throw new CellError(`“${text.slice(0, 60)}” is not ${expected}`);
      return value;
    },
  });

export const EMPLOYEE_NUMBER = [
  'Employee number',
  'Employee no',
  'Anställningsnummer',
  'Anställningsnr',
  'Anst.nr',
];

const YES = ['yes', 'y', 'true', 'ja', 'j', 'sant', '1', 'x'];
const NO = ['no', 'n', 'false', 'nej', 'falskt', '0'];

export const column = {
  custom,
  text: (maxLength = 200) =>
    custom(`a text of at most ${maxLength} characters`, (text) => (text.length <= maxLength ? text : null)),
  number: (min = -Infinity, max = Infinity) =>
    custom(max < Infinity ? `a number from ${min} to ${max}` : 'a number', (text) => {
      const value = parseDecimal(text);
      return value !== null && value >= min && value <= max ? value : null;
    }),
  date: () =>
    custom('a date such as 2027-03-31', (text, { dateOrder }) => {
      const date = parseDate(text, dateOrder);
      if (date !== 'ambiguous') return date;
      throw new CellError(
        `“${text}” can be read as more than one date; write it as year-month-day, like 2027-03-31`,
      );
    }),
  time: () => custom('a time such as 08:30', parseClockTime),
  /** A bare number is hours. */
  hours: () => custom('hours, such as 7.5 or 7:30', parseDuration),
  /** A bare number is minutes. */
  minutes: () =>
    custom('whole minutes, such as 30 or 0:30', (text) => {
      const count = parseDecimal(text) ?? parseDuration(text);
      return count !== null && Number.isInteger(count) && count >= 0 ? minutes(count) : null;
    }),
  currency: () =>
    custom('a currency code such as SEK', (text) => currencySchema.safeParse(text.toUpperCase()).data),
  yesNo: () =>
    custom('yes or no', (text) =>
      [...YES, ...NO].includes(plainWord(text)) ? YES.includes(plainWord(text)) : null,
    ),
  choice: <const Value extends string>(
    values: readonly Value[],
    otherWords: Record<string, NoInfer<Value>> = {},
  ) => {
    const words = [...values.map((value) => [value, value] as const), ...Object.entries(otherWords)];
    const byWord = new Map(words.map(([word, value]) => [plainWord(word), value]));
    return custom(`one of ${values.join(', ')}`, (text) => byWord.get(plainWord(text)));
  },
  person: () =>
    columnOf({
      ...custom('a known employee number', (text, { people }) => people.get(personIdOf(text))),
      heading: EMPLOYEE_NUMBER[0],
      aliases: EMPLOYEE_NUMBER,
    }),
};
