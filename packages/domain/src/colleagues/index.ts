export * from './Colleague';
export * from './presence';
export * from './settings';
