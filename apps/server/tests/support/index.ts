export * from './caller';
export * from './faults';
export * from './testServer';
