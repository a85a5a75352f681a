export * from './cardRefusal';
export * from './CardTransaction';
export * from './likeness';
export * from './merchantWords';
export * from './parseStatementAmount';
