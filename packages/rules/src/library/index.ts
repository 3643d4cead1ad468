export * from './books';
export * from './duplicates';
export * from './foldText';
export * from './isbn';
