import { type CalendarDate, daysBetween } from '../calendar';
import { bestFirst, type Finding, sumOf } from './Finding';
import type { Origin } from './findOrigin';
import { type LabelledDate, labelledDatesOn } from './labelledDatesOn';
import type { Row } from './Row';
import type { Vocabulary } from './Vocabulary';

const POINTS = { full: 3, short: 2, loose: 0.3, label: 2, time: 2, usualAge: 1 };

/** In days. It may already be tomorrow where the receipt was printed. */
const AGE = { least: -1, recent: 14, usual: 366, most: 20 * 366 };

/** A printed date, with the day that it is taken to mean. */
interface Sighting extends LabelledDate {
  date: CalendarDate;
  isAmbiguous: boolean;
}

function sightingsOf(printed: readonly LabelledDate[], origin: Origin, today: CalendarDate): Sighting[] {
  const ageOf = (date: CalendarDate) => daysBetween(date, today);
  const spelledOut = printed.flatMap(({ readings, form }) =>
    form === 'full' && readings.length === 1 ? readings : [],
  );
  return printed.flatMap((one) => {
    const possible = one.readings.filter((date) => ageOf(date) >= AGE.least && ageOf(date) <= AGE.most);
    const confirmed = possible.find((date) => spelledOut.includes(date));
    if (confirmed) return { ...one, date: confirmed, isAmbiguous: false };

    // With no custom to go by, the day comes first unless that passes over a recent date.
    const takesLater = !origin.country && possible.some((date) => ageOf(date) <= AGE.recent);
    const [date, other] = takesLater ? possible.sort().reverse() : possible;
    if (!date) return [];
    const couldBe = (rival: CalendarDate) =>
      (!origin.dateOrder.sure && ageOf(rival) <= AGE.usual) ||
      (ageOf(rival) <= AGE.recent && ageOf(date) > AGE.recent);
    return { ...one, date, isAmbiguous: date !== one.readings[0] || (other !== undefined && couldBe(other)) };
  });
}

/** When a day is printed with different years the rarer is misread, or else the earlier: receipts tend to be recent. */
function withoutMisreadYears(all: readonly Sighting[]): Sighting[] {
  const countOf = (day: CalendarDate) => all.filter(({ date }) => date === day).length;
  const outvotes = (other: CalendarDate, date: CalendarDate) =>
    other.slice(4) === date.slice(4) && (countOf(other) - countOf(date) || Number(other > date)) > 0;
  return all.filter(
    ({ date }) => !all.some((other) => other.label !== 'otherDate' && outvotes(other.date, date)),
  );
}

/** A stay or a ride is paid for when it ends. A departure with no arrival before it is a ticket's. */
const endsStay = ({ label, date }: Sighting, all: readonly Sighting[]) =>
  label === 'endDate' && all.some((other) => other.label === 'startDate' && other.date < date);

function pointsOf(sighting: Sighting, all: readonly Sighting[]): number {
  const { form, label, hasTime, confidence } = sighting;
  const points =
    POINTS[form] +
    POINTS.label * Number(label === 'date' || endsStay(sighting, all)) +
    POINTS.time * Number(hasTime);
  const isAside = label === 'otherDate' || label === 'startDate';
  return points * (0.4 + 0.6 * confidence) * (isAside ? 0.2 : 1) * (form === 'loose' ? 0.5 : 1);
}

const isSure = ({ isAmbiguous, label, hasTime, form, confidence }: Sighting) =>
  !isAmbiguous &&
  label !== 'otherDate' &&
  (label !== 'startDate' || hasTime) &&
  form !== 'loose' &&
  confidence > 0.7;

/** The day of the purchase. */
export function findDate(
  rows: readonly Row[],
  vocabulary: Vocabulary,
  origin: Origin,
  today: CalendarDate,
): Finding<CalendarDate> | null {
  const hasUsualAge = (date: CalendarDate) => daysBetween(date, today) <= AGE.usual;
  const printed = labelledDatesOn(rows, vocabulary, origin).filter(
    ({ label, hasTime }) => label !== 'otherDate' || hasTime,
  );
  const sightings = withoutMisreadYears(sightingsOf(printed, origin, today));
  const latestFirst = [...new Set(sightings.map(({ date }) => date))].sort().reverse();

  const [best, rival] = bestFirst(
    latestFirst.map((value) => {
      const own = sightings.filter(({ date }) => date === value);
      const points = own.map((sighting) => pointsOf(sighting, sightings));
      // Repeats count for little, or the first night on a hotel bill would outvote the bill's own date.
      const score = Math.max(...points) + Math.min(1.5, (sumOf(points) - Math.max(...points)) / 2);
      return { value, score: score + POINTS.usualAge * Number(hasUsualAge(value)), sure: own.some(isSure) };
    }),
  );
  if (!best) return null;
  const isClear = best.score - (rival?.score ?? 0) >= 1 && hasUsualAge(best.value);
  return { value: best.value, sure: best.sure && isClear };
}
