import { corners } from '@bookbox/design';
import type { Photo, PhotoSize, SharedPhoto } from '@bookbox/schemas';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { usePhotoImage } from '../../api/photos/images';
import { Glyph } from '../../components/Glyph';
import { themed } from '../../theme/palette';

interface Props {
  photo: Photo | SharedPhoto;
  label: string;
  /** Without one, it is large enough to inspect. */
  height?: number;
  size?: PhotoSize;
}

/** The whole of a photo, centred in a frame as wide as its parent. */
export function PhotoPicture({ photo, label, height, size = 'full' }: Props): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { uri, failed } = usePhotoImage(photo, size);
  return (
    <View
      accessible
      role="img"
      aria-label={failed ? t('notLoaded', { label }) : label}
      style={[styles.frame, { height: height ?? (photo.width > photo.height ? 200 : 400) }]}
    >
      {uri && (
        <Image aria-hidden source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      )}
      {failed && <Glyph icon={CloudOff} ink="faint" />}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    frame: {
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: corners.small,
      backgroundColor: palette.raised,
    },
  }),
);
