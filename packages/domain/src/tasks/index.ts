export * from './deadlines';
export * from './Decision';
export * from './Task';
