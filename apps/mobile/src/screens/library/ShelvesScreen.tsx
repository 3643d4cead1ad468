import { bulkEditChanges, countByGroup, sortByName } from '@bookbox/rules';
import type { Shelf } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import LibraryIcon from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readRecords, saveChanges, useRecords } from '../../api/records';
import { Action, IconAction } from '../../components/Action';
import { AskSheet } from '../../components/AskSheet';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { PageList } from '../../components/PageList';
import { Txt } from '../../components/Txt';
import { showBooks } from '../../features/library/browse/browseState';
import { NamedCard } from '../../features/library/NamedCard';
import { NameSheet } from '../../features/library/NameSheet';
import { useBooks } from '../../features/library/useBooks';

export function ShelvesScreen(): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const records = useRecords('shelves');
  const books = useBooks();
  const shelves = useMemo(() => sortByName(records), [records]);
  const counts = useMemo(() => countByGroup(books, 'shelves'), [books]);
  const [sheet, setSheet] = useState<{ shelf?: Shelf; isDeleting?: boolean }>();
  const shelf = sheet?.shelf;
  const close = (): void => setSheet(undefined);
  const add = { label: t('shelves.new'), onPress: () => setSheet({}) };

  function remove({ id }: Shelf): void {
    close();
    const { changes } = bulkEditChanges(readRecords('copies'), { shelves: { [id]: false } });
    void saveChanges([...changes, { op: 'delete', kind: 'shelves', id }]);
  }

  return (
    <ScreenPage
      fill
      title={t('shelves.title')}
      actions={shelves.length > 0 && <IconAction kind="main" icon={Plus} {...add} />}
    >
      <PageList
        data={shelves}
        extraData={counts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NamedCard
            name={item.name}
            onOpen={() => showBooks(navigation, { shelfId: item.id })}
            onEdit={() => setSheet({ shelf: item })}
          >
            <Txt type="caption">{t('books', { count: counts.get(item.id) ?? 0 })}</Txt>
          </NamedCard>
        )}
        ListEmptyComponent={
          <Blank
            icon={LibraryIcon}
            title={t('shelves.emptyTitle')}
            body={t('shelves.emptyBody')}
            action={add}
          />
        }
      />
      {sheet && !sheet.isDeleting && (
        <NameSheet kind="shelves" record={shelf} onClose={close}>
          {shelf && (
            <Action
              label={t('shelves.delete')}
              onPress={() => setSheet({ shelf, isDeleting: true })}
            />
          )}
        </NameSheet>
      )}
      {shelf && sheet.isDeleting && (
        <AskSheet
          destructive
          title={t('shelves.deleteTitle', { name: shelf.name })}
          body={t('shelves.deleteBody')}
          confirmLabel={t('common:delete')}
          onConfirm={() => remove(shelf)}
          onClose={close}
        />
      )}
    </ScreenPage>
  );
}
