import { corners, space } from '@bookbox/design';
import type { Face, Photo, SharedPhoto } from '@bookbox/schemas';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { Touch } from '../../../components/Touch';
import { Txt } from '../../../components/Txt';
import { themed } from '../../../theme/palette';
import { PhotoPicture } from '../PhotoPicture';

interface Props {
  face: Face;
  photo: Photo | SharedPhoto | undefined;
  onPress(): void;
}

const HEIGHT = 108;

export function FaceTile({ face, photo, onPress }: Props): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const name = t(`faces.${face}`);
  return (
    <Touch
      aria-label={t(photo ? 'open' : 'addFace', { name })}
      style={styles.tile}
      onPress={onPress}
    >
      {photo ? (
        // At full size, which also keeps the copy's photos on the device for use offline.
        <PhotoPicture photo={photo} label={name} height={HEIGHT} />
      ) : (
        <View style={styles.gap}>
          <Glyph icon={Plus} ink="faint" />
        </View>
      )}
      <Txt type="tiny" ink="faint" centred>
        {name}
      </Txt>
    </Touch>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    tile: { width: '25%', justifyContent: 'flex-start', gap: space.xs, padding: space.xs },
    gap: {
      height: HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.fieldLine,
      borderRadius: corners.small,
    },
  }),
);
