import type { CalendarDate } from '../calendar';
import type { Periods } from '../organisation';
import { type Terms, termsOn } from '../people';
import type { TimeCode, TimeReportSettings } from '../time-report';
import type { Employment } from './Facts';
import type { Policy } from './Policy';
import { type BalanceSettings, policyNamed } from './settings';
import type { Checkpoint } from './Settlement';

/** What the ledger reads of an organisation's settings. */
export interface LedgerSettings {
  zone: string;
  periods: Periods;
  balances: BalanceSettings;
  timeReport: TimeReportSettings;
}

/** Settings have no dates, so each settlement keeps those that it was made under. */
export interface FrozenRules {
  policies: { name: string | null; policy: Policy }[];
  timeCodes: TimeCode[];
}

export interface Rules {
  current: FrozenRules;
  /** The policy of the terms in force on a date, or of other terms as it read on that date. */
  policyOn(date: CalendarDate, terms?: Terms): Policy;
  timeCodeOn(date: CalendarDate, id: string): TimeCode | undefined;
}

export function rulesFor(
  person: Employment,
  settings: LedgerSettings,
  settled: readonly Checkpoint[] = [],
): Rules {
  const named = (name: string | null) => policyNamed(settings.balances, name, settings.zone);
  const current: FrozenRules = {
    policies: [...new Set(person.terms.map(({ policy }) => policy))].map((name) => ({
      name,
      policy: named(name),
    })),
    timeCodes: settings.timeReport.timeCodes,
  };
  const lookUp = <Found>(date: CalendarDate, find: (rules: FrozenRules) => Found | undefined) =>
    find(settled.find(({ through }) => date <= through)?.rules ?? current) ?? find(current);
  return {
    current,
    policyOn: (date, terms = termsOn(person, date)) =>
      lookUp(date, ({ policies }) => policies.find(({ name }) => name === terms.policy))?.policy ??
      named(terms.policy),
    timeCodeOn: (date, id) => lookUp(date, ({ timeCodes }) => timeCodes.find((code) => code.id === id)),
  };
}
