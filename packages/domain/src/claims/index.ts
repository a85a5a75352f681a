export * from './Expense';
export * from './ExpenseClaim';
export * from './settings';
