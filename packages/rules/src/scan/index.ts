export * from './batch';
export * from './lookUps';
export * from './sightings';
