export * from './compare';
export * from './ledger';
export * from './periods';
export * from './preorders';
