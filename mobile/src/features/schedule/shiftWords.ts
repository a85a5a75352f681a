import type { Shift } from '@hourwell/domain/schedule';
import type { TranslateOf } from '../../i18n/defineTexts';
import type { scheduleTexts } from './scheduleTexts';

export const clockRange = ({ start, end }: { start: string | null; end: string | null }) => `${start}–${end}`;

/** Joins the parts that have something to say. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

export const shiftDetails = (
  t: TranslateOf<typeof scheduleTexts>,
  { location, breakMinutes, start, end }: Shift,
) => dotted(location, breakMinutes > 0 && t('break', { length: breakMinutes }), end <= start && t('nextDay'));
