export * from './Payslip';
