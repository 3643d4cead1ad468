import { useNavigation } from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Action, IconAction } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { PageList } from '../../components/PageList';
import { BatchRow } from '../../features/scan/BatchRow';
import { removeFromBatch, saveBatch, useBatchEntries } from '../../features/scan/batchStore';
import { EntrySheet } from '../../features/scan/EntrySheet';
import { ForAllRow } from '../../features/scan/ForAllRow';

export function ScanBatchScreen(): ReactElement {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const live = useBatchEntries();
  // While saving, the books would otherwise flash up as already owned.
  const [saving, setSaving] = useState<typeof live | null>(null);
  const [editing, setEditing] = useState<string | null>(null);
  const entries = saving ?? live;
  const edited = entries.find(({ scanned }) => scanned.id === editing);
  const count = entries.filter(({ isSaved }) => isSaved).length;

  async function save(): Promise<void> {
    setSaving(entries);
    if (await saveBatch(entries)) navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
    else setSaving(null);
  }

  if (entries.length === 0) {
    const action = {
      label: t('title'),
      onPress: () => navigation.navigate('Scan', undefined, { pop: true }),
    };
    return (
      <ScreenPage title={t('batch.title')}>
        <Blank
          icon={ScanBarcode}
          title={t('batch.empty')}
          body={t('batch.emptyBody')}
          action={action}
        />
      </ScreenPage>
    );
  }
  const discard = (): void =>
    void removeFromBatch(
      entries.map(({ scanned }) => scanned),
      t('batch.discarded'),
    );
  return (
    <ScreenPage
      fill
      title={t('batch.title')}
      caption={t('batch.caption', { scanned: entries.length, saved: count })}
      actions={<IconAction icon={Trash} label={t('batch.discard')} onPress={discard} />}
      footer={
        <Action
          kind="main"
          label={count > 0 ? t('batch.save', { count }) : t('batch.finish')}
          busy={saving !== null}
          onPress={() => void save()}
        />
      }
    >
      <PageList
        data={entries}
        keyExtractor={({ scanned }) => scanned.id}
        ListHeaderComponent={ForAllRow}
        renderItem={({ item }) => <BatchRow entry={item} onEdit={setEditing} />}
      />
      {edited && <EntrySheet entry={edited} onClose={() => setEditing(null)} />}
    </ScreenPage>
  );
}
