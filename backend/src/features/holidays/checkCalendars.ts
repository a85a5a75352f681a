import type { Context } from '../../server';
import { regionsOf } from './lookUpPublicHolidays';

/** The library answers a place that it does not know with no holidays, which would go unnoticed until Christmas. */
export async function checkCalendars({ organisation }: Context) {
  const problems: Record<string, string> = {};
  for (const [name, { country, region }] of Object.entries(organisation.holidays.calendars)) {
    const regions = country ? await regionsOf(country) : [];
    if (!regions)
      problems[`holidays.calendars.${name}.country`] =
        `No public holidays are known for “${country}”; use a code such as SE, DE or GB`;
    else if (region && !regions.includes(region))
      problems[`holidays.calendars.${name}.region`] =
        regions.length > 0
          ? `“${region}” is not one of ${regions.join(', ')}`
          : 'There are no regions to choose from; leave it out';
  }
  return problems;
}
