export * from './claimRules';
export * from './mileageAllowance';
export * from './settings';
export * from './Trip';
export * from './tripRefusal';
