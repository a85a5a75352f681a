export * from './Person';
export * from './Terms';
