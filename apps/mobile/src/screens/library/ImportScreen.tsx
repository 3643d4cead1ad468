import type { ImportPreview } from '@bookbox/rules';
import type { ImportSource } from '@bookbox/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '../../api/records';
import { ImportOutcome, type ImportRun } from '../../features/import/ImportOutcome';
import { ImportSetup } from '../../features/import/ImportSetup';
import { ImportStart } from '../../features/import/ImportStart';
import { runImport } from '../../features/import/runImport';
import { refusalText, useImportFile } from '../../features/import/useImportFile';
import { showToast } from '../../state/toasts';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('importing');
  const { data: file, error, mutate: pick, reset } = useImportFile();
  const [run, setRun] = useState<ImportRun>();

  async function start(
    source: ImportSource,
    { fresh, repeated }: ImportPreview,
    skipped: number,
  ): Promise<void> {
    const batchId = newId();
    const show = (share: number): void =>
      setRun({ batchId, added: fresh.length, repeated, skipped, share });
    if (await runImport(fresh, { batchId, source }, show)) {
      show(1);
      reset();
    } else {
      setRun(undefined);
      showToast({ tone: 'error', text: t('stopped') });
    }
  }

  if (run) return <ImportOutcome run={run} onUndone={() => setRun(undefined)} />;
  if (!file)
    return <ImportStart problem={error ? refusalText(error) : undefined} onPick={() => pick()} />;
  return (
    <ImportSetup
      file={file}
      onImport={(preview, skipped) => void start(file.table.source, preview, skipped)}
      onOtherFile={() => pick()}
    />
  );
}
