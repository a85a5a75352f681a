import { timeAt } from '@hourwell/domain/calendar';
import type { ServerFeature } from '../../server';
import { checkCalendars } from './checkCalendars';
import { storePublicHolidays } from './storePublicHolidays';

export const holidaysFeature: ServerFeature = {
  checkSettings: checkCalendars,
  afterImport: async (ctx, { settings }) => settings && storePublicHolidays(ctx),
  // Nightly, which brings in each new year and whatever a newer library knows.
  scheduled: async (ctx) =>
    /^04:[01]/.test(timeAt(ctx.now, ctx.organisation.zone)) && storePublicHolidays(ctx),
};
