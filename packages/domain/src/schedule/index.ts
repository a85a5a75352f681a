export * from './matchingShift';
export * from './planDays';
export * from './rangeOver';
export * from './Shift';
export * from './Span';
export * from './timeAway';
export * from './withLastingIds';
