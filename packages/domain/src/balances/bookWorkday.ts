import { minutes, sumMinutes } from '../minutes';
import { termsOn } from '../people';
import { amountOf, numberOf, plus, times } from './Amount';
import { type Book, postTime } from './Book';
import { creditDay } from './creditDay';
import { type LineState, linkTo, type Reason } from './Line';
import { spendDays } from './vacation/lots';
import { vacationCost } from './vacation/vacationCost';
import type { Workday } from './workdays';

function bookCodedTime(book: Book, day: Workday, state: LineState) {
  for (const { code, minutes: worked } of day.coded) {
    const reason: Reason = { kind: 'hours', id: code.id, name: code.name, minutes: worked, factor: 1 };
    if (code.countsAsOvertime) {
      postTime(book, 'overtime', worked, reason, state);
      book.position.overtimeThisMonth = plus(book.position.overtimeThisMonth, worked);
    }
    const earned = minutes(numberOf(times(worked, amountOf(code.compFactor))));
    postTime(book, 'comp', earned, { ...reason, factor: code.compFactor }, state);
  }
}

export function bookWorkday(book: Book, day: Workday, withPending: boolean) {
  const { target, away, progress, estimate } = day;
  const { flex: flexPolicy, vacation } = book.policy;
  const dayState = day.approved ? 'settled' : progress === 'ahead' ? 'booked' : 'provisional';
  const covered = sumMinutes(away.map((entry) => entry.minutes));
  // A day wholly away says nothing about work, so it is explained by its absence like a day ahead.
  const byRows = progress === 'reported' && estimate === null && (day.ordinary > 0 || covered < target);
  const worked = byRows ? day.ordinary : Math.max(0, target - covered);
  const { flex, credits } = creditDay(
    target,
    worked,
    away.map((entry) => ({ draws: entry.absence.type.draws, minutes: entry.minutes })),
  );

  if (byRows && flexPolicy.enabled && flex !== 0) {
    const leave = away.find(({ absence }) => absence.type.draws === 'flex');
    const flexLeave = leave ? linkTo(leave.absence) : null;
    postTime(
      book,
      'flex',
      flex,
      { kind: 'workday', worked, credited: sumMinutes(credits), target, flexLeave },
      dayState,
    );
  }
  bookCodedTime(book, day, dayState);

  away.forEach(({ absence, minutes: scheduled }, index) => {
    const state = absence.status === 'pending' ? 'pending' : dayState;
    if (state === 'pending' && !withPending) return;
    const reason: Reason = { kind: 'absence', ...linkTo(absence), estimated: estimate !== null };
    const charge = (time: number) => minutes(-time * numberOf(estimate ?? 1));
    const { draws } = absence.type;
    if (draws === 'comp') postTime(book, 'comp', charge(credits[index] ?? 0), reason, state);
    if (draws === 'flex' && !byRows && flexPolicy.enabled)
      postTime(book, 'flex', charge(scheduled), reason, state);
    if (draws === 'vacation' && vacation.enabled) {
      const cost = vacationCost(day, scheduled, termsOn(book.facts.person, day.date), vacation);
      spendDays(book, times(cost, estimate ?? 1), reason, state);
    }
  });
}
