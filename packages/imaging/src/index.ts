export * from './luminance';
export * from './edges/findCorners';
export {
  clamp,
  type Corners,
  isConvex,
  mapCorners,
  type Point,
  shiftCorners,
} from './edges/geometry';
export type { Pixels } from './edges/planes';
export * from './straighten/straighten';
export { readBarcode, readBarcodeInSteps } from './barcode/readBarcode';
