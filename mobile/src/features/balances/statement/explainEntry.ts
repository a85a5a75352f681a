import {
  type Entitlement,
  leaveYearName,
  leaveYearOf,
  numberOf,
  type VacationPolicy,
} from '@hourwell/domain/balances';
import { addDays } from '@hourwell/domain/calendar';
import type { Format } from '../../../i18n/createFormat';
import type { Language, TranslateOf } from '../../../i18n/defineTexts';
import type { AmountFormat } from '../createAmountFormat';
import { correctionKind, type Entry } from './entries';
import type { statementTexts } from './statementTexts';

export interface Wording {
  t: TranslateOf<typeof statementTexts>;
  language: Language;
  format: Format;
  amounts: AmountFormat;
  policy: Pick<VacationPolicy, 'yearStart'>;
}

type Note = string | false | null | undefined;

function arithmetic(
  { annual, served, of, unit, absent, exact, days }: Entitlement,
  { t, amounts }: Wording,
): Note[] {
  if (annual === days && served === of && absent === 0) return [t('wholeYear')];
  const earning = unit === 'days' ? served - absent : served;
  return [
    t(`share.${unit}`, { annual: amounts.dayCount(annual), served: earning, of, exact: numberOf(exact) }),
    exact !== days && t('roundedUp'),
    absent > 0 && t('notEarning', { count: absent }),
  ];
}

function cause(entry: Entry, wording: Wording): [title: string, ...notes: Note[]] {
  const { t, language, format, amounts, policy } = wording;
  const { reason, dates } = entry;
  const year = entry.year === null ? '' : leaveYearName(entry.year, policy);
  const isSaved = entry.year !== null && entry.year < leaveYearOf(dates.from, policy);
  switch (reason.kind) {
    case 'workday': {
      const { worked, credited, target, flexLeave } = reason;
      const sentence = target === 0 ? 'workedDayOff' : credited > 0 ? 'workedAndAbsent' : 'worked';
      return [t(sentence, { worked, credited, target }), flexLeave?.name[language]];
    }
    case 'hours':
      return [
        reason.name[language],
        reason.factor !== 1 && t('factor', { minutes: reason.minutes, factor: reason.factor }),
      ];
    case 'absence':
      return [
        reason.name[language],
        entry.count > 1 && !entry.corrects && format.range(dates),
        entry.count > 1 && amounts.workdays(entry.count),
        isSaved && t('fromYear', { year }),
        reason.estimated && t('estimated'),
      ];
    case 'grant':
    case 'regrant':
    case 'earned':
      return [t(reason.kind, { year }), ...arithmetic(reason, wording)];
    case 'top-up':
      return [t('topUp', { year }), t('topUpTo', { days: amounts.days(reason.to) })];
    case 'cap':
      return [t('cap', { limit: reason.limit }), t(`capTo.${reason.to}`)];
    case 'adjustment':
      return [t(`adjustments.${reason.type}`), reason.text, year, reason.author];
    case 'lapse':
      return [t('lapse', { year }), t('lastDay', { date: format.date(addDays(dates.from, -1)) })];
    default:
      return [t(reason.kind)];
  }
}

/** A row of the statement in plain words. */
export function explainEntry(entry: Entry, wording: Wording) {
  const { t, format, amounts } = wording;
  const [title, ...notes] = cause(entry, wording);
  const correction = correctionKind(entry);
  const was = amounts.change(entry.balance, entry.corrects?.was ?? 0);
  const corrected = correction && t(`corrections.${correction}`, { date: format.range(entry.dates), was });
  const detail = [corrected, ...notes].filter(Boolean).join(' · ');
  return { title, detail: detail.charAt(0).toUpperCase() + detail.slice(1) };
}
