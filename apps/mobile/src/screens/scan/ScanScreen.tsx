import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { FilterChip } from '../../components/FilterChip';
import { Column, Inline } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { ScreenPage } from '../../components/ScreenPage';
import { useScanBatch } from '../../features/scan/batchStore';
import { LatestScans } from '../../features/scan/LatestScans';
import { ScanFinder } from '../../features/scan/ScanFinder';
import { ScanResult } from '../../features/scan/ScanResult';
import { TypeIsbnSheet } from '../../features/scan/TypeIsbnSheet';
import { useScanner } from '../../features/scan/useScanner';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const { mode, last, sightings, hasFound, setMode, accept, clear } = useScanner();
  const count = useScanBatch(({ books }) => books.length);
  const [isTyping, setTyping] = useState(false);
  const [editing, setEditing] = useState<string | null>(null);
  const showsBatch = mode === 'many' && count > 0;
  const isBusy = showsBatch || last?.kind === 'shown';
  const take = (code: string): void => void accept(code);

  const footer = (
    <Inline wrap>
      <Action grow icon={Keyboard} label={t('type.open')} onPress={() => setTyping(true)} />
      {count > 0 && (
        <Action
          grow
          kind={mode === 'many' ? 'main' : 'plain'}
          label={t('batch.review', { count })}
          onPress={() => navigation.navigate('ScanBatch')}
        />
      )}
    </Inline>
  );
  return (
    <ScreenPage title={t('title')} footer={footer}>
      <Column>
        <Inline wrap role="radiogroup" aria-label={t('modes.label')}>
          {(['one', 'many'] as const).map((each) => (
            <FilterChip
              key={each}
              role="radio"
              label={t(`modes.${each}`)}
              on={each === mode}
              onPress={() => setMode(each)}
            />
          ))}
        </Inline>
        <ScanFinder
          onCode={isTyping || editing ? null : take}
          sightings={sightings}
          hasFound={hasFound}
          help={isBusy || last?.kind === 'refused' ? null : t(`help.${mode}`)}
        />
        {last?.kind === 'refused' && <Notice text={last.message} />}
        {last?.kind === 'shown' && <ScanResult key={last.isbn} isbn={last.isbn} onDone={clear} />}
        {showsBatch && <LatestScans last={last} editing={editing} onEdit={setEditing} />}
      </Column>
      {isTyping && (
        <TypeIsbnSheet
          submitLabel={t(mode === 'one' ? 'type.submit' : 'type.add')}
          onIsbn={take}
          onClose={() => setTyping(false)}
        />
      )}
    </ScreenPage>
  );
}
