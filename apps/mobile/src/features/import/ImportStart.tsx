import { groupDigits, IMPORT_LIMITS, localDate, pastImports } from '@bookbox/rules';
import { IMPORT_SOURCES } from '@bookbox/schemas';
import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../api/records';
import { Blank } from '../../components/Blank';
import { EntryRow } from '../../components/EntryRow';
import { Notice } from '../../components/Notice';
import { ScreenPage } from '../../components/ScreenPage';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { dateLabel } from '../../locales/dates';
import { useZone } from '../../state/clock';
import { UndoImport } from './UndoImport';

const LIMITS = { ...IMPORT_LIMITS, rows: groupDigits(IMPORT_LIMITS.rows) };

export function ImportStart({
  problem,
  onPick,
}: {
  problem?: string;
  onPick(): void;
}): ReactElement {
  const { t } = useTranslation(['importing', 'library']);
  const zone = useZone();
  const copies = useRecords('copies');
  const past = useMemo(() => pastImports(copies), [copies]);
  return (
    <ScreenPage title={t('title')}>
      {problem && <Notice tone="danger" title={t('refused')} text={problem} />}
      <Blank
        icon={FileDown}
        title={t('intro.title')}
        body={t('intro.body')}
        action={{ label: t('intro.pick'), onPress: onPick }}
      />
      {past.length > 0 && (
        <Part title={t('undo.past')}>
          <Panel flush>
            {past.map(({ batchId, source, count, importedAt }) => (
              <EntryRow
                key={batchId}
                title={t(`sources.${source}`)}
                detail={[
                  t('library:books', { count }),
                  importedAt && dateLabel(localDate(Date.parse(importedAt), zone)),
                ]
                  .filter(Boolean)
                  .join(' · ')}
                trailing={<UndoImport batchId={batchId} />}
              />
            ))}
          </Panel>
        </Part>
      )}
      <Part title={t('intro.where')}>
        <Panel flush>
          {IMPORT_SOURCES.map((source) => (
            <EntryRow
              key={source}
              title={t(`sources.${source}`)}
              detail={t(`intro.${source}`, LIMITS)}
            />
          ))}
        </Panel>
      </Part>
    </ScreenPage>
  );
}
