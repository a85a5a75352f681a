import { type CalendarDate, daysBetween } from '../calendar';
import { datesIn, TIME } from './datesIn';
import { bestFirst, type Finding, sumOf } from './Finding';
import type { Origin } from './findOrigin';
import type { Row } from './Row';
import type { Vocabulary } from './Vocabulary';

const POINTS = { full: 3, short: 2, loose: 0.3, label: 2, time: 2, usualAge: 1 };

/** In days. It may already be tomorrow where the receipt was printed. */
const AGE = { least: -1, recent: 14, usual: 366, most: 20 * 366 };

/** The day of the purchase. */
export function findDate(
  rows: readonly Row[],
  vocabulary: Vocabulary,
  { country, languages }: Origin,
  today: CalendarDate,
): Finding<CalendarDate> | null {
  const ageOf = (date: CalendarDate) => daysBetween(date, today);

  const sightings = rows.flatMap((row, index) =>
    datesIn(row, country?.dateOrder ?? 'dmy', languages).flatMap(({ readings, confidence, form }) => {
      const possible = readings.filter((date) => ageOf(date) >= AGE.least && ageOf(date) <= AGE.most);
      // With no custom to go by, the later day is the likelier.
      const [date, otherReading] = country ? possible : possible.sort().reverse();
      if (!date) return [];

      const own = vocabulary(row.folded);
      const above = rows[index - 1];
      const isUnderLabel = own.knownLetters === 0 && above && !/\d/.test(above.text);
      const { meanings } = isUnderLabel ? vocabulary(above.folded) : own;
      const isOtherDate = meanings.includes('otherDate');
      const points =
        POINTS[form] +
        POINTS.label * Number(meanings.includes('date')) +
        POINTS.time * Number(TIME.test(row.text));
      if (isOtherDate && !TIME.test(row.text)) return [];

      const isAmbiguous =
        date !== readings[0] ||
        (otherReading !== undefined &&
          (!country || (ageOf(otherReading) <= AGE.recent && ageOf(date) > AGE.recent)));
      return {
        date,
        points: points * (0.4 + 0.6 * confidence) * (isOtherDate ? 0.2 : 1) * (form === 'loose' ? 0.5 : 1),
        sure: !isAmbiguous && !isOtherDate && form !== 'loose' && confidence > 0.7,
      };
    }),
  );

  const [best, rival] = bestFirst(
    [...new Set(sightings.map(({ date }) => date))].map((value) => {
      const own = sightings.filter(({ date }) => date === value);
      const points = own.map((sighting) => sighting.points);
      // Repeats count for little, or the first night on a hotel bill would outvote the bill's own date.
      const score = Math.max(...points) + Math.min(1.5, (sumOf(points) - Math.max(...points)) / 2);
      return {
        value,
        score: score + POINTS.usualAge * Number(ageOf(value) <= AGE.usual),
        sure: own.some(({ sure }) => sure),
      };
    }),
  );
  if (!best) return null;
  const isClear = best.score - (rival?.score ?? 0) >= 1 && ageOf(best.value) <= AGE.usual;
  return { value: best.value, sure: best.sure && isClear };
}
