import { policyNames } from '@hourwell/domain/balances';
import { calendarNames } from '@hourwell/domain/holidays';
import type { Context } from '../../server';
import { listPeople } from './peopleRepository';

/** A policy or calendar that someone's terms name cannot be taken out of the settings. */
export async function checkNamesInUse({ db, organisation }: Context) {
  const problems: Record<string, string> = {};
  const [policies, calendars] = [policyNames(organisation.balances), calendarNames(organisation.holidays)];
  for (const { name, terms } of await listPeople(db))
    for (const { policy, holidayCalendar } of terms) {
      const inUse = `Cannot be removed, since the terms of ${name} name it`;
      if (policy && !policies.includes(policy)) problems[`balances.policies.${policy}`] = inUse;
      if (holidayCalendar && !calendars.includes(holidayCalendar))
        problems[`holidays.calendars.${holidayCalendar}`] = inUse;
    }
  return problems;
}
