import { corners, space } from '@bookbox/design';
import type { Reveal } from '@bookbox/schemas';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../components/Action';
import { Column, Inline } from '../../components/Flex';
import { monthLabel } from '../../locales/dates';
import { themed } from '../../theme/palette';
import { peek } from './peeks';

/** The blur is of blank lines, the same for every reveal: real text could be read or spoken. */
export function SpoilerCover({ reveal }: { reveal: Reveal }): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const kind = t(`reveals.kinds.${reveal.kind}`).toLowerCase();
  return (
    <Inline style={styles.cover} testID="spoiler-cover">
      <Column gap="sm" grow aria-hidden style={styles.blur}>
        <View style={styles.line} />
        <View style={[styles.line, styles.short]} />
      </Column>
      <Action
        kind="quiet"
        icon={Eye}
        label={t('reveals.peek')}
        aria-label={t('reveals.peekAt', { kind, month: monthLabel(reveal.month) })}
        onPress={() => peek(reveal)}
      />
    </Inline>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    cover: { backgroundColor: palette.raised, borderRadius: corners.small, paddingLeft: space.md },
    blur: { filter: 'blur(4px)' },
    line: { height: 8, borderRadius: corners.round, backgroundColor: palette.fieldLine },
    short: { width: '55%' },
  }),
);
