import { space } from '@bookbox/design';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column } from '../../components/Flex';
import { Glyph } from '../../components/Glyph';
import { Panel } from '../../components/Panel';
import { ToastStack } from '../../components/ToastStack';
import { Txt } from '../../components/Txt';
import { AboveKeyboard, PlainScroll } from '../../platform/plainViews';
import { themed } from '../../theme/palette';

/** The frame of what shows before the navigator does. With no children it is only the ground. */
export function DoorPage({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation(['common', 'session']);
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.ground}>
      {children ? (
        <AboveKeyboard style={styles.ground}>
          <PlainScroll contentStyle={styles.content}>
            <Column gap="xs">
              <Panel tone="accent" style={styles.mark}>
                <Glyph icon={BookCheck} ink="accent" size={28} />
              </Panel>
              <Txt type="hero" role="heading">
                {t('appName')}
              </Txt>
              <Txt ink="faint">{t('session:tagline')}</Txt>
            </Column>
            {children}
          </PlainScroll>
          <ToastStack />
        </AboveKeyboard>
      ) : null}
    </SafeAreaView>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    ground: { flex: 1, backgroundColor: palette.ground },
    content: {
      width: '100%',
      maxWidth: 440,
      alignSelf: 'center',
      gap: space.xxl,
      padding: space.page,
      paddingTop: 2 * space.xxl,
    },
    mark: { alignSelf: 'flex-start', marginBottom: space.md },
  }),
);
