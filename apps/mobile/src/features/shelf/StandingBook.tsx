import { coverColours, pageColours, space } from '@bookbox/design';
import { type Book, shelfPhoto } from '@bookbox/rules';
import type { Copy } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePhotoImage } from '../../api/photos/images';
import { Txt } from '../../components/Txt';
import { titleLabel } from '../library/bookLabels';
import { usePhotoSets } from '../photos/useCopyPhotos';
import { BOOK_HEIGHT, bookWidth } from './measures';

/** The spine in its cover's colours, or the pages between their boards. */
function standIn({ display, sprayedEdges, edgeKind }: Copy, title: string): ViewStyle {
  const { top, middle, spray } = coverColours(title);
  if (display === 'spine') {
    return { backgroundImage: `linear-gradient(90deg, ${middle}, ${top} 40%, ${middle})` };
  }
  const dye = edgeKind === 'gilded' ? pageColours.gilt : spray;
  return {
    backgroundColor: sprayedEdges ? dye : pageColours.paper,
    backgroundImage: `linear-gradient(90deg, ${pageColours.shade}, transparent 45%, ${pageColours.shade})`,
    borderLeftWidth: 3,
    borderRightWidth: 3,
    borderColor: top,
  };
}

/** A copy as it is seen on a shelf: its photo, or a drawing until there is one. */
export function StandingBook({ book: { copy, edition } }: { book: Book }): ReactElement {
  const { t } = useTranslation('library');
  const faces = usePhotoSets().get(copy.id);
  // A thumbnail of a spine is too few pixels across.
  const { uri } = usePhotoImage(faces && shelfPhoto(faces, copy.display), 'full');
  const title = titleLabel(edition, t);
  return (
    <View style={[styles.book, { width: bookWidth(faces) }, !uri && standIn(copy, title)]}>
      {uri && <Image source={{ uri }} resizeMode="stretch" style={StyleSheet.absoluteFill} />}
      {!uri && copy.display === 'spine' && (
        <Txt
          type="smallStrong"
          ink="onFill"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          centred
          style={styles.title}
        >
          {title}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  book: {
    height: BOOK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 3,
    pointerEvents: 'none',
  },
  title: {
    width: BOOK_HEIGHT - 2 * space.lg,
    maxWidth: BOOK_HEIGHT,
    transform: [{ rotate: '90deg' }],
  },
});
