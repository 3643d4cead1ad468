export * from './import';
export * from './library';
export * from './time/calendar';
export * from './time/zones';
