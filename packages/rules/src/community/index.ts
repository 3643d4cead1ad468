export * from './planEdits';
export * from './waits';
