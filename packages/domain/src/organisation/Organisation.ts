import { z } from 'zod';
import { zoneSchema } from '../calendar';
import { textSchema } from '../input';
import { currencySchema } from '../money';
import { absenceSettingsSchema } from '../absence/settings';
import { balanceSettingsSchema } from '../balances/settings';
import { claimSettingsSchema } from '../claims/settings';
import { colleagueSettingsSchema } from '../colleagues/settings';
import { holidaySettingsSchema } from '../holidays/settings';
import { punchSettingsSchema } from '../punch/settings';
import { timeReportSettingsSchema } from '../time-report/settings';
import { tripSettingsSchema } from '../trips/settings';
import { deadlinesSchema } from './deadlines';
import { dimensionKindSchema, MAX_DIMENSION_KINDS } from './dimensions';
import { periodsSchema } from './periods';

export const organisationSettingsSchema = z.strictObject({
  name: textSchema(100).min(1),
  zone: zoneSchema,
  currency: currencySchema,
  periods: periodsSchema.default({ every: 'month' }),
  deadlines: deadlinesSchema.prefault({}),
  dimensionKinds: z.array(dimensionKindSchema).max(MAX_DIMENSION_KINDS).default([]),
  absence: absenceSettingsSchema.prefault({}),
  balances: balanceSettingsSchema.prefault({}),
  claims: claimSettingsSchema.prefault({}),
  colleagues: colleagueSettingsSchema.prefault({}),
  holidays: holidaySettingsSchema.prefault({}),
  punch: punchSettingsSchema.prefault({}),
  timeReport: timeReportSettingsSchema.prefault({}),
  trips: tripSettingsSchema.prefault({}),
});

/** Every employee's app receives these, so they hold nothing secret and no long list. */
export type OrganisationSettings = z.output<typeof organisationSettingsSchema>;

export interface Organisation extends OrganisationSettings {
  /** The company identifier. */
  id: string;
}
