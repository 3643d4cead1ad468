export * from './caller';
export * from './faults';
export * from './testServer';
export { seedRecords } from '../../src/records/writer';
