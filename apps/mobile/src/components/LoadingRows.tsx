import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from './Flex';
import { Panel } from './Panel';

/** The outline of a list that is on its way. */
export function LoadingRows({ rows = 3 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Panel key={row} tone="neutral" style={styles.row} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { height: 72, opacity: 0.6 } });
