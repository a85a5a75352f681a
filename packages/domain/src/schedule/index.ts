export * from './matchingShift';
export * from './planDays';
export * from './Shift';
export * from './Span';
export * from './timeAway';
