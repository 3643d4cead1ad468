export { CameraFeed } from './CameraFeed';
export { openCameraSettings } from './cameraSettings';
export { WHOLE_VIEW } from './frameCrop';
export type * from './types';
