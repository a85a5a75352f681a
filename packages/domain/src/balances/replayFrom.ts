import { type CalendarDate, earlierDate, laterDate } from '../calendar';
import type { Terms } from '../people';
import type { Employment } from './Facts';
import { type LedgerSettings, rulesFor } from './Rules';
import type { Checkpoint } from './Settlement';
import { leaveYearDates, leaveYearOf } from './vacation/leaveYear';

const wording = (terms: Terms) =>
  JSON.stringify(terms, [...Object.keys(terms).sort(), 'start', 'end', 'breakMinutes']);

function missingFrom(others: readonly Terms[], rows: readonly Terms[]) {
  const known = new Set(others.map(wording));
  return rows.filter((terms) => !known.has(wording(terms)));
}

function employmentChanges(was: Employment, is: Employment): CalendarDate[] {
  const changedTerms = [...missingFrom(was.terms, is.terms), ...missingFrom(is.terms, was.terms)];
  // The first terms also hold before their own date.
  if (was.hired !== is.hired || was.balancesFrom !== is.balancesFrom || changedTerms.includes(is.terms[0]))
    return [was.balancesFrom, is.balancesFrom];
  return [
    ...changedTerms.map(({ from }) => from),
    ...(was.left === is.left ? [] : [was.left ?? [], is.left ?? []].flat()),
  ];
}

/**
 * The first settled date that may now come out otherwise, or null when none can.
 * `changedDates` are the first dates of records written since; changed employment is found here.
 */
export function replayFrom(
  last: Checkpoint,
  person: Employment,
  changedDates: readonly CalendarDate[],
  settings: LedgerSettings,
): CalendarDate | null {
  const rules = rulesFor(person, settings, [last]);
  // Days that are earned in the year of their grant were granted at its start, on what was known then.
  const backToGrant = (date: CalendarDate, ofEmployment: boolean) => {
    const { vacation } = rules.policyOn(date);
    const altersGrant = vacation.earning === 'same' && (ofEmployment || vacation.deductAbsence);
    return altersGrant ? leaveYearDates(leaveYearOf(date, vacation), vacation).from : date;
  };
  const dates = [
    ...employmentChanges(last.employment, person).map((date) => backToGrant(date, true)),
    ...changedDates.map((date) => backToGrant(date, false)),
  ].filter((date) => date <= last.through);
  const firstCounted = earlierDate(person.balancesFrom, last.employment.balancesFrom);
  return dates.length > 0 ? laterDate(dates.reduce(earlierDate), firstCounted) : null;
}
