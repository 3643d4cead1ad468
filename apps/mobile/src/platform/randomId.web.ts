export { v4 as randomId } from 'uuid';
