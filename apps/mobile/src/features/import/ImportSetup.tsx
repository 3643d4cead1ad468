import {
  type ImportedRows,
  type ImportPreview,
  previewImport,
  proposeMapping,
  readImportRows,
  withoutHeader,
} from '@bookbox/rules';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { TickBox } from '../../components/fields/TickBox';
import { Notice } from '../../components/Notice';
import { ScreenPage } from '../../components/ScreenPage';
import { Part } from '../../components/Part';
import { useBooks } from '../library/useBooks';
import { ColumnFields } from './ColumnFields';
import { PreviewPanel } from './PreviewPanel';
import { type ImportFile, refusalText } from './useImportFile';

interface Props {
  file: ImportFile;
  onImport(preview: ImportPreview, skipped: number): void;
  onOtherFile(): void;
}

/** The columns as proposed, and what importing with them would do. */
export function ImportSetup({ file, onImport, onOtherFile }: Props): ReactElement {
  const { t } = useTranslation('importing');
  const library = useBooks();
  const [proposed] = useState(() => proposeMapping(file.table.headers));
  const [mapping, setMapping] = useState(proposed);
  const [hasNoHeader, setNoHeader] = useState(false);
  const [leaveOut, setLeaveOut] = useState<string[]>([]);

  const { rows, problem } = useMemo((): { rows?: ImportedRows; problem?: string } => {
    try {
      return {
        rows: readImportRows(hasNoHeader ? withoutHeader(file.table) : file.table, mapping),
      };
    } catch (error) {
      return { problem: refusalText(error) };
    }
  }, [file, mapping, hasNoHeader]);
  const preview = useMemo(
    () => previewImport(rows?.books ?? [], library, leaveOut),
    [rows, library, leaveOut],
  );

  const count = preview.fresh.length;
  return (
    <ScreenPage
      title={t('title')}
      caption={t(`sources.${file.table.source}`)}
      footer={
        <Action
          kind="main"
          label={rows ? t('start', { count }) : t('title')}
          disabled={count === 0}
          onPress={() => onImport(preview, rows?.skipped ?? 0)}
        />
      }
    >
      {problem && <Notice tone="caution" text={problem} />}
      {rows && (
        <PreviewPanel
          preview={preview}
          skipped={rows.skipped}
          leaveOut={leaveOut}
          onLeaveOut={setLeaveOut}
        />
      )}
      <Part title={t('columns.title', { file: file.name })}>
        {proposed.title === undefined && (
          <TickBox label={t('columns.noHeader')} value={hasNoHeader} onChange={setNoHeader} />
        )}
        <ColumnFields table={file.table} mapping={mapping} onChange={setMapping} />
      </Part>
      <Action label={t('otherFile')} onPress={onOtherFile} />
    </ScreenPage>
  );
}
