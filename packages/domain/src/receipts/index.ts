export * from './isSamePurchase';
export * from './Receipt';
export * from './receiptLimits';
export * from './receiptRefusal';
export * from './spendReading';
