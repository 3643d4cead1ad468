import { undoImport } from '@bookbox/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges } from '../../api/records';
import { Action } from '../../components/Action';
import { AskSheet } from '../../components/AskSheet';
import { showToast } from '../../state/toasts';
import { readLibrary } from '../library/libraryRecords';

export function UndoImport({
  batchId,
  onUndone,
}: {
  batchId: string;
  onUndone?(): void;
}): ReactElement {
  const { t } = useTranslation('importing');
  const [step, setStep] = useState<'asking' | 'saving'>();

  async function undo(): Promise<void> {
    setStep('saving');
    const { changes, removed, kept } = undoImport(batchId, readLibrary());
    const saved = await saveChanges(changes);
    setStep(undefined);
    if (!saved) return;
    const text = t('undo.done', { count: removed });
    showToast({ text: kept > 0 ? t('undo.kept', { removed: text, count: kept }) : text });
    onUndone?.();
  }

  return (
    <>
      <Action label={t('undo.action')} busy={step === 'saving'} onPress={() => setStep('asking')} />
      {step === 'asking' && (
        <AskSheet
          destructive
          title={t('undo.title')}
          body={t('undo.body')}
          confirmLabel={t('undo.confirm')}
          onConfirm={() => void undo()}
          onClose={() => setStep(undefined)}
        />
      )}
    </>
  );
}
