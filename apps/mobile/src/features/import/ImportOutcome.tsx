import { corners, space } from '@bookbox/design';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { themed } from '../../theme/palette';
import { showBooks } from '../library/browse/browseState';
import { UndoImport } from './UndoImport';

export interface ImportRun {
  batchId: string;
  added: number;
  repeated: number;
  skipped: number;
  /** From 0 to 1, which is finished. */
  share: number;
}

/** An import under way, then its result. */
export function ImportOutcome({
  run,
  onUndone,
}: {
  run: ImportRun;
  onUndone(): void;
}): ReactElement {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  const styles = useStyles();
  if (run.share < 1) {
    const percent = Math.floor(run.share * 100);
    return (
      <ScreenPage title={t('title')}>
        <Panel
          role="progressbar"
          aria-label={t('title')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <Txt type="strong">{t('progress', { percent })}</Txt>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        </Panel>
      </ScreenPage>
    );
  }

  const notes = [
    run.skipped > 0 && t('doneSkipped', { count: run.skipped }),
    run.repeated > 0 && t('doneRepeated', { count: run.repeated }),
  ];
  return (
    <ScreenPage title={t('title')}>
      <Blank
        icon={CircleCheck}
        tone="good"
        title={t('done', { count: run.added })}
        body={notes.filter(Boolean).join(' ')}
        action={{ label: t('openLibrary'), onPress: () => showBooks(navigation) }}
      />
      <UndoImport batchId={run.batchId} onUndone={onUndone} />
    </ScreenPage>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    track: { overflow: 'hidden', borderRadius: corners.round, backgroundColor: palette.line },
    bar: { height: space.sm, backgroundColor: palette.fill },
  }),
);
