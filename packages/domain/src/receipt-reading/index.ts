export * from './extractFields';
export type * from './Phrase';
