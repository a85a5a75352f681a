export * from './messages';
export * from './Notice';
