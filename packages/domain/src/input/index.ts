export * from './schemas';
export * from './parseDecimal';
export * from './words';
