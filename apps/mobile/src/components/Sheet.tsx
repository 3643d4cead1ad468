import { corners, space } from '@bookbox/design';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard, PlainScroll, PlainView } from '../platform/plainViews';
import { useAfterPaint } from '../state/afterPaint';
import { themed } from '../theme/palette';
import { IconAction } from './Action';
import { Inline } from './Flex';
import { Txt } from './Txt';
import { WhileFocused } from './WhileFocused';

interface Props extends PropsWithChildren {
  title: string;
  /** For much content: the sheet opens with its title, and the rest follows a frame later. */
  long?: boolean;
  /** Stays in view under content that scrolls. */
  footer?: ReactNode;
  onClose(): void;
}

/** A bottom sheet, open for as long as it is rendered and its screen is in view. */
export function Sheet({ title, long, footer, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isFilled = useAfterPaint(true, !long);
  return (
    <WhileFocused>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={title}
        onRequestClose={onClose}
      >
        <AboveKeyboard style={[styles.veil, { paddingTop: top + space.xxl }]}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <PlainView style={[styles.sheet, { paddingBottom: bottom }]}>
            <Inline spread style={styles.header}>
              <Txt type="heading" role="heading" aria-level={2}>
                {title}
              </Txt>
              <IconAction kind="quiet" icon={X} label={t('close')} onPress={onClose} />
            </Inline>
            <PlainScroll contentStyle={styles.content}>{isFilled && children}</PlainScroll>
            {footer ? <PlainView style={styles.content}>{footer}</PlainView> : null}
          </PlainView>
        </AboveKeyboard>
      </Modal>
    </WhileFocused>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    veil: {
      flex: 1,
      justifyContent: 'flex-end',
      alignItems: 'center',
      backgroundColor: palette.veil,
    },
    sheet: {
      position: 'relative',
      width: '100%',
      maxWidth: 560,
      flexShrink: 1,
      backgroundColor: palette.card,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: palette.line,
      borderTopLeftRadius: corners.sheet,
      borderTopRightRadius: corners.sheet,
    },
    header: { paddingLeft: space.page, paddingRight: space.sm, paddingTop: space.sm },
    content: {
      gap: space.md,
      paddingHorizontal: space.page,
      paddingTop: space.xs,
      paddingBottom: space.page,
    },
  }),
);
