export * from './boxNames';
export * from './forms';
export * from './planEdits';
export * from './reveals';
export * from './sales';
export * from './waits';
