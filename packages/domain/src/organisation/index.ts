export * from './deadlines';
export * from './dimensions';
export * from './Organisation';
export * from './periods';
export * from './provider';
