export * from './settings';
export * from './TimeReport';
export * from './TimeRow';
export * from './workedRows';
