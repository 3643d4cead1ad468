import { type Book, removeCopyChanges } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges } from '../../../api/records';
import { AskSheet } from '../../../components/AskSheet';
import { EntryRow } from '../../../components/EntryRow';
import { showToast } from '../../../state/toasts';
import { titleLabel } from '../bookLabels';
import { readLibrary } from '../libraryRecords';

export function DeleteCopy({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    setAsking(false);
    navigation.goBack();
    if (await saveChanges(removeCopyChanges([book.copy.id], readLibrary())))
      showToast({ text: t('copy.deleted') });
  }

  return (
    <>
      <EntryRow
        icon={Trash}
        ink="danger"
        title={t('copy.delete')}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <AskSheet
          destructive
          title={t('copy.deleteTitle')}
          body={t('copy.deleteBody', { title: titleLabel(book.edition, t) })}
          confirmLabel={t('common:delete')}
          onConfirm={() => void remove()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
