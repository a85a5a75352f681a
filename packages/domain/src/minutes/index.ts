export * from './Minutes';
