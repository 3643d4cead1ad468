export * from './calendarFile';
export * from './plan';
export * from './reconcile';
