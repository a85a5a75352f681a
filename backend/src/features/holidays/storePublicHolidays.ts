import { isDeepStrictEqual } from 'node:util';
import { FORECAST_YEARS } from '@hourwell/domain/balances';
import { yearOf } from '@hourwell/domain/calendar';
import { calendarNamed, calendarNames } from '@hourwell/domain/holidays';
import type { Context } from '../../server';
import { findPublicHolidays, putPublicHolidays } from './holidayRepository';
import { lookUpPublicHolidays } from './lookUpPublicHolidays';

/** Stores the years that calls ask for, so that none has to load the holiday library. */
export async function storePublicHolidays({
  db,
  organisation: { holidays: settings, zone },
  today,
}: Context) {
  const years = Array.from({ length: FORECAST_YEARS + 3 }, (_, index) => yearOf(today) - 1 + index);
  const calendars = new Set(
    [null, ...calendarNames(settings)].map((name) => calendarNamed(settings, name, zone)),
  );
  for (const { country, region } of calendars) {
    if (!country) continue;
    const place = { country, region };
    const found = await Promise.all(
      years.map(async (year) => ({ year, holidays: await lookUpPublicHolidays(place, year) })),
    );
    await db.transaction((tx) =>
      Promise.all(
        found.map(async ({ year, holidays }) => {
          if (!isDeepStrictEqual(await findPublicHolidays(tx, place, year), holidays))
            putPublicHolidays(tx, place, year, holidays);
        }),
      ),
    );
  }
}
