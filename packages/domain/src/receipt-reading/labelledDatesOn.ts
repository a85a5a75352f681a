import { datesIn, type PrintedDate, TIME } from './datesIn';
import type { Origin } from './findOrigin';
import type { Row } from './Row';
import type { Vocabulary } from './Vocabulary';

/** Of several meanings the first here counts, so that an `Arrival date` is an arrival. */
const LABELS = ['otherDate', 'startDate', 'endDate', 'date'] as const;

export interface LabelledDate extends PrintedDate {
  label: (typeof LABELS)[number] | null;
  hasTime: boolean;
}

/** Each date takes the words nearest before it, since a row can hold both `Date …` and `Due date …`. */
export function labelledDatesOn(
  rows: readonly Row[],
  vocabulary: Vocabulary,
  { dateOrder, languages }: Origin,
): LabelledDate[] {
  function labelIn(words: string) {
    const { meanings } = vocabulary(words);
    return LABELS.find((label) => meanings.includes(label));
  }

  return rows.flatMap((row, index) =>
    datesIn(row, dateOrder.value, languages).map((date, place, dates) => {
      const before = row.folded.slice(dates[place - 1]?.end, date.start);
      const after = row.folded.slice(date.end);
      const above = vocabulary(row.folded).knownLetters === 0 ? (rows[index - 1]?.folded ?? '') : '';
      // Words with a figure of their own speak of that figure.
      const nearby = [after, above].filter((words) => !/\d/.test(words));
      return {
        ...date,
        label: [before, ...nearby].map(labelIn).find(Boolean) ?? null,
        hasTime: TIME.test(row.text),
      };
    }),
  );
}
