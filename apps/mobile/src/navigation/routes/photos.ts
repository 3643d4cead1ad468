import { PhotoCaptureScreen } from '../../screens/photos/PhotoCaptureScreen';

export const photoRoutes = {
  PhotoCapture: { screen: PhotoCaptureScreen, path: 'copies/:copyId/photos' },
};
