import { applicationSchema, endsBeforeStart } from '@hourwell/domain/absence';
import { addDays, MIDNIGHT, parseClockTime } from '@hourwell/domain/calendar';
import { z } from 'zod';
import type { TextKey } from '../../i18n/defineTexts';
import type { absenceTexts } from './absenceTexts';

export type AbsenceTextKey = TextKey<typeof absenceTexts.en>;

/** The application with its times as typed. Its messages are keys of `absenceTexts`. */
export const applicationFormSchema = applicationSchema
  .extend({ withTimes: z.boolean(), fromTime: z.string().trim(), toTime: z.string().trim() })
  .transform(({ withTimes, ...typed }, context) => {
    const refuse = (field: keyof typeof typed, message: AbsenceTextKey) =>
      context.addIssue({ code: 'custom', path: [field], message });

    function timeOf(field: 'fromTime' | 'toTime') {
      if (!withTimes || !typed[field]) return null;
      const time = parseClockTime(typed[field]);
      if (!time) refuse(field, 'errors.time');
      return time;
    }

    const [fromTime, toTime] = [timeOf('fromTime'), timeOf('toTime')];
    // 24:00 is the midnight that ends the last day, which is the next day's 00:00.
    const endsAtNextMidnight =
      toTime === MIDNIGHT && (typed.toTime.startsWith('24') || typed.to === typed.from);
    const application = { ...typed, fromTime, toTime, to: addDays(typed.to, endsAtNextMidnight ? 1 : 0) };
    if (typed.to < typed.from) refuse('to', 'refusals.ends-before-start');
    else if (endsBeforeStart(application)) refuse('toTime', 'errors.endTime');
    return application;
  });
