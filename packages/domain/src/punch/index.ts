export * from './Punch';
export * from './punchRules';
export * from './repairFor';
export * from './settings';
