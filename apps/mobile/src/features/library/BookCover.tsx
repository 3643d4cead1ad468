import { corners, coverColours, overlayColours, space } from '@bookbox/design';
import { withoutArticle } from '@bookbox/rules';
import type { PropsWithChildren, ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Txt } from '../../components/Txt';

export interface BookCoverProps extends PropsWithChildren {
  title: string;
  imageUri?: string | null;
  /** Fills its column unless given. */
  width?: number;
}

/** Narrower covers have no room for their title. */
const TITLE_FROM_WIDTH = 90;

/** Children, such as badges, lie along the bottom of the cover. */
export function BookCover({ title, imageUri, width, children }: BookCoverProps): ReactElement {
  const { top, middle, bottom } = coverColours(title);
  const isSmall = width !== undefined && width < TITLE_FROM_WIDTH;
  const paint = {
    width: width ?? ('100%' as const),
    backgroundColor: middle,
    backgroundImage: `linear-gradient(160deg, ${top}, ${middle} 55%, ${bottom})`,
  };
  return (
    <View style={[styles.cover, isSmall && styles.small, paint]}>
      {imageUri ? (
        <Image aria-hidden source={{ uri: imageUri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Txt
          aria-hidden
          type="heading"
          ink="onFill"
          numberOfLines={4}
          maxFontSizeMultiplier={1.2}
          style={isSmall ? styles.initial : styles.title}
        >
          {isSmall ? [...withoutArticle(title)][0] : title}
        </Txt>
      )}
      {children ? <View style={styles.foot}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 2 / 3,
    overflow: 'hidden',
    borderRadius: corners.small,
    borderLeftWidth: 3,
    borderColor: overlayColours.shade,
  },
  small: { alignItems: 'center', justifyContent: 'center', borderRadius: space.xs },
  title: { margin: space.md },
  initial: { opacity: 0.8 },
  foot: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
});
