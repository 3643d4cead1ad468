export { common } from './common';
export { money } from './money';
