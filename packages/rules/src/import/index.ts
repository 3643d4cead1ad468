export * from './changes';
export * from './columns';
export * from './preview';
export * from './refusal';
export * from './rows';
export * from './table';
