export { common } from './common';
export { money } from './money';
export { session } from './session';
export { policy } from './policy';
export { importing } from './importing';
export { library } from './library';
