import { corners, TOUCH_TARGET } from '@bookbox/design';
import type { FaceSet } from '@bookbox/rules';
import { type Face, FACES, type Photo } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Touch } from '../../../components/Touch';
import { Txt } from '../../../components/Txt';
import { themed } from '../../../theme/palette';
import { PhotoPicture } from '../PhotoPicture';

interface Props {
  photos: FaceSet<Photo>;
  current: Face;
  disabled: boolean;
  onChoose(face: Face): void;
}

const BORDER = 2;

export function FaceSteps({ photos, current, disabled, onChoose }: Props): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('capture.faces')}
      style={styles.strip}
      contentContainerStyle={styles.steps}
      showsHorizontalScrollIndicator={false}
    >
      {FACES.map((face, index) => {
        const photo = photos[face];
        const name = t(`faces.${face}`);
        return (
          <Touch
            key={face}
            role="radio"
            aria-label={photo ? t('capture.taken', { name }) : name}
            aria-checked={face === current}
            disabled={disabled}
            style={[styles.step, face === current && styles.current]}
            onPress={() => onChoose(face)}
          >
            {photo ? (
              <PhotoPicture
                photo={photo}
                label={name}
                size="thumb"
                height={TOUCH_TARGET - 2 * BORDER}
              />
            ) : (
              <Txt
                type="figure"
                ink={face === current ? 'accent' : 'faint'}
                maxFontSizeMultiplier={1.6}
              >
                {index + 1}
              </Txt>
            )}
          </Touch>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    steps: { flexGrow: 1, justifyContent: 'space-between', gap: BORDER },
    step: {
      width: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: BORDER,
      borderColor: palette.ground,
      borderRadius: corners.small + BORDER,
      backgroundColor: palette.raised,
    },
    current: { borderColor: palette.accent.ink },
  }),
);
