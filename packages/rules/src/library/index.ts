export * from './badges';
export * from './books';
export * from './copyChanges';
export * from './duplicates';
export * from './foldText';
export * from './isbn';
export * from './names';
