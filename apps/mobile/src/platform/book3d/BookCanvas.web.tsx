export { BookScene as BookCanvas } from './BookScene';
