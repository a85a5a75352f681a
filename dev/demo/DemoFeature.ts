import type { CalendarDate } from '@hourwell/domain/calendar';
import type { ImportFiles, Settings, TestOrganisation } from '../testing/TestOrganisation';

export interface DemoDates {
  today: CalendarDate;
  /** The day that Nordvik began to use Hourwell: the first of the month, three months ago. */
  start: CalendarDate;
}

export interface DemoStory extends DemoDates {
  org: TestOrganisation;
  /** Every feature's events run in time order, with the clock at their time. Those still to come never run. */
  at(date: CalendarDate, time: string, event: () => unknown): void;
}

/** One feature's share of the demo organisation. */
export interface DemoFeature {
  settings?: Settings;
  /** Imported with the people, on the first day. */
  files?(dates: DemoDates): ImportFiles | Promise<ImportFiles>;
  story?(story: DemoStory): void;
}
