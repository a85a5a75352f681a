export * from './deadlines';
export * from './Decision';
export * from './settings';
export * from './Task';
