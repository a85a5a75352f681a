import {
  type Account,
  type Amount,
  amountOf,
  leaveYearOf,
  plus,
  policyNamed,
  ratio,
  times,
  unitOf,
} from '@hourwell/domain/balances';
import type { CalendarDate } from '@hourwell/domain/calendar';
import { parseDecimal, plainWord } from '@hourwell/domain/input';
import { parseDuration } from '@hourwell/domain/minutes';
import type { Organisation } from '@hourwell/domain/organisation';
import { type Person, termsOn } from '@hourwell/domain/people';
import type { RowNotes } from '../../importing/FileImport';
import { column } from '../../server';

const MAX_DAYS = 1000;
const MAX_HOURS = 5000;

const BALANCE_WORDS: Record<Account, string[]> = {
  flex: ['flex', 'flextime', 'flexitime', 'flextid', 'flexsaldo'],
  overtime: ['overtime', 'övertid'],
  comp: ['comp', 'comptime', 'toil', 'komp', 'komptid', 'kompsaldo'],
  vacation: ['vacation', 'vacationdays', 'annualleave', 'semester', 'semesterdagar'],
  unpaid: ['unpaidvacation', 'obetaldsemester'],
};

export const BALANCE_NAMES = 'flex, overtime, comp, vacation or unpaid vacation';

export const balanceNamed = (text: string) =>
  (Object.keys(BALANCE_WORDS) as Account[]).find((balance) =>
    BALANCE_WORDS[balance].includes(plainWord(text)),
  );

/** The columns that pick a lot of vacation days. */
export const lotColumns = {
  leaveYear: column
    .custom(
      'a leave year such as 2026 or 2026/27',
      (text) => Number(/^((?:19|20)\d\d)(?: ?[/–-] ?(?:\d\d){1,2}|[.,]0+)?$/.exec(text)?.[1]) || null,
    )
    .optional()
    .alias('Year', 'Vacation year', 'Semesterår', 'År'),
  lastDay: column.date().optional().alias('Expires', 'Sista dag'),
};

export const vacationPolicyOn = ({ balances, zone }: Organisation, person: Person, date: CalendarDate) =>
  policyNamed(balances, termsOn(person, date).policy, zone).vacation;

function parseDays(text: string): Amount | null {
  const days = text.replace(/\s*(days?|dagar|dag|d)$/i, '');
  const [, sign, whole = '0', part, of] =
    /^([-−+]?)(?:(\d{1,3}) )?(\d{1,3})\/([1-9]\d{0,2})$/.exec(days) ?? [];
  if (of) return times(plus(Number(whole), ratio(Number(part), Number(of))), sign && sign !== '+' ? -1 : 1);
  const decimal = parseDecimal(days);
  return decimal !== null && Math.abs(decimal) <= MAX_DAYS ? amountOf(decimal) : null;
}

function parseHours(text: string) {
  const minutes = parseDuration(text);
  return minutes !== null && Math.abs(minutes) <= MAX_HOURS * 60 ? minutes : null;
}

/** The balance decides the unit, so the cell can be read only once the row is. Null marks the row as an error. */
export function readAmount<Name>(
  row: RowNotes<Name>,
  name: Name,
  text: string,
  balance: Account,
): Amount | null {
  const inDays = unitOf(balance) === 'days';
  const amount = inDays ? parseDays(text) : parseHours(text);
  const expected = inDays
    ? `up to ${MAX_DAYS} days, such as 7, 2.5 or 8 1/3`
    : `up to ${MAX_HOURS} hours, such as 12.5 or -3:20`;
  if (amount === null) row.error(name, `“${text}” is not ${expected}`);
  return amount;
}

interface LotRow extends RowNotes<'balance' | 'leaveYear' | 'lastDay'> {
  person: Person;
  leaveYear: number | null;
  lastDay: CalendarDate | null;
}

export function checkLot(organisation: Organisation, row: LotRow, balance: Account, date: CalendarDate) {
  const { person, leaveYear, lastDay } = row;
  const policy = vacationPolicyOn(organisation, person, date);
  if (unitOf(balance) === 'minutes') {
    if (lastDay) row.error('lastDay', 'Only vacation days have a last day');
  } else if (!policy.enabled)
    row.error('balance', 'This person’s policy keeps no vacation; set one under balances in the settings');
  else if (leaveYear !== null && leaveYear > leaveYearOf(date, policy))
    row.error(
      'leaveYear',
      `That leave year has not begun on ${date}; a leave year goes by the year in which it starts`,
    );
  else if (lastDay && lastDay < date) row.error('lastDay', `The days would have lapsed before ${date}`);
}
