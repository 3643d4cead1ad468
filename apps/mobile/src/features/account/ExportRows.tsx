import { libraryCsv, today } from '@bookbox/rules';
import { OWN_KINDS } from '@bookbox/schemas';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api/http';
import { readRecordMap, readRecords, useAccount } from '../../api/records';
import { EntryRow } from '../../components/EntryRow';
import { saveFile } from '../../platform/saveFile';
import { readClock } from '../../state/clock';
import { showToast } from '../../state/toasts';
import { readBooks } from '../library/useBooks';

const MEDIA_TYPES = { json: 'application/json', csv: 'text/csv' };

/** Both read the device's records, so they work offline and include edits not yet sent. */
export function ExportRows(): ReactElement {
  const { t } = useTranslation('account');
  const account = useAccount();

  async function save(format: keyof typeof MEDIA_TYPES, text: string): Promise<void> {
    const name = `book-box-${today(readClock())}.${format}`;
    try {
      const saved = await saveFile({ name, type: MEDIA_TYPES[format], text });
      if (saved) showToast({ text: t('export.done', { name }) });
    } catch (error) {
      showToast({ tone: 'error', text: t('export.failed', { reason: errorMessage(error) }) });
    }
  }
  function exportEverything(): void {
    const records = Object.fromEntries(OWN_KINDS.map((kind) => [kind, readRecords(kind)]));
    void save('json', JSON.stringify({ account, ...records }, null, 2));
  }
  function exportLibrary(): void {
    const names = { shelves: readRecordMap('shelves'), series: readRecordMap('series') };
    void save('csv', libraryCsv(readBooks(), names));
  }
  return (
    <>
      <EntryRow
        icon={FileBraces}
        title={t('export.json')}
        detail={t('export.jsonDetail')}
        trailing={null}
        onPress={exportEverything}
      />
      <EntryRow
        icon={FileSpreadsheet}
        title={t('export.csv')}
        detail={t('export.csvDetail')}
        trailing={null}
        onPress={exportLibrary}
      />
    </>
  );
}
