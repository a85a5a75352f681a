export * from './Absence';
export * from './coverage';
export * from './settings';
