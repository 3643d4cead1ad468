export * from './community';
export * from './import';
export * from './library';
export * from './membership';
export * from './money';
export * from './time/calendar';
export * from './time/zones';
export * from './skips';
