export * from './CalendarDate';
export * from './ClockTime';
export * from './DateRange';
export * from './Instant';
