import type { CalendarDate } from '../calendar';

/** In the order that the list shows them. */
export const COLLEAGUE_STATUSES = ['at_work', 'sick', 'vacation', 'other_absence'] as const;
export type ColleagueStatus = (typeof COLLEAGUE_STATUSES)[number];

/** All that one employee learns about another. */
export interface Colleague {
  name: string;
  status: ColleagueStatus;
  /** The last day of a vacation. Other absence shows no end. */
  until: CalendarDate | null;
}
