export * from './schemas';
export * from './parseDecimal';
