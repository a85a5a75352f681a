export * from './Holiday';
export * from './holidaysOfYear';
export * from './settings';
