export * from './extractFields';
export type * from './Phrase';
export { medianOf } from './Finding';
