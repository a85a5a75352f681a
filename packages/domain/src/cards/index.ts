export * from './CardTransaction';
