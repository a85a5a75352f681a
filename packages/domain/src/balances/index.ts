export * from './AbsenceEffect';
export * from './Amount';
export * from './creditDay';
export * from './Policy';
export * from './refusals';
export * from './settings';
