export { CameraFeed } from './CameraFeed';
export { openCameraSettings } from './cameraSettings';
export { decodeBarcode } from './decodeBarcode';
export { WHOLE_VIEW } from './frameCrop';
export type * from './types';
