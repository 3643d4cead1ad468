export { CURRENCIES } from './currencies';
export * from './format';
export * from './parse';
export * from './rates';
export * from './total';
