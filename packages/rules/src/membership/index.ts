export * from './term';
