export * from './Call';
export * from './CallFailure';
export * from './createClient';
