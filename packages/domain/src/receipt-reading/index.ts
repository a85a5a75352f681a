export * from './extractFields';
export type * from './Phrase';
export { medianOf, sumOf } from './Finding';
