export * from './Refusal';
export * from './commonRefusal';
