export { CameraFeed } from './CameraFeed';
export { openCameraSettings } from './cameraSettings';
export type * from './types';
