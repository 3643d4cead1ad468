import type { FaceSet } from '@bookbox/rules';
import type { Face } from '@bookbox/schemas';
import { Platform } from 'react-native';
import { type PhotoImage, type PhotoSource, usePhotoImage } from '../../api/photos/images';

const FORM = { inline: Platform.OS !== 'web' };

/** All seven are loaded, so that the jacket comes on and off at once. */
export function useFaceImages(faces: FaceSet<PhotoSource>): Record<Face, PhotoImage> {
  return {
    jacket_front: usePhotoImage(faces.jacket_front, 'full', FORM),
    jacket_spine: usePhotoImage(faces.jacket_spine, 'full', FORM),
    jacket_back: usePhotoImage(faces.jacket_back, 'full', FORM),
    bare_front: usePhotoImage(faces.bare_front, 'full', FORM),
    bare_spine: usePhotoImage(faces.bare_spine, 'full', FORM),
    fore_edge: usePhotoImage(faces.fore_edge, 'full', FORM),
    top_edge: usePhotoImage(faces.top_edge, 'full', FORM),
  };
}
