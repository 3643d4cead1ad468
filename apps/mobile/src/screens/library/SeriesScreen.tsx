import { seriesProgress } from '@bookbox/rules';
import type { Series } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../api/records';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { PageList } from '../../components/PageList';
import { Txt } from '../../components/Txt';
import { showBooks } from '../../features/library/browse/browseState';
import { NamedCard } from '../../features/library/NamedCard';
import { NameSheet } from '../../features/library/NameSheet';
import { useBooks } from '../../features/library/useBooks';

function SeriesList(): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const records = useRecords('series');
  const books = useBooks();
  const progress = useMemo(() => seriesProgress(records, books), [records, books]);
  const [editing, setEditing] = useState<Series>();
  const add = { label: t('form.add'), onPress: () => navigation.navigate('CopyForm') };
  return (
    <>
      <PageList
        data={progress}
        keyExtractor={({ series }) => series.id}
        renderItem={({ item: { series, owned, read, unconfirmed } }) => (
          <NamedCard
            name={series.name}
            onOpen={() => showBooks(navigation, { seriesId: series.id })}
            onEdit={() => setEditing(series)}
          >
            <Txt type="caption" ink="accent">
              {t(series.total === null ? 'series.ownedOfUnknown' : 'series.owned', {
                owned,
                total: series.total ?? '',
              })}
              {' · '}
              {t('series.read', { read, owned })}
            </Txt>
            {unconfirmed > 0 && (
              <Txt type="small" ink="faint">
                {t('series.unconfirmed', { count: unconfirmed })}
              </Txt>
            )}
          </NamedCard>
        )}
        ListEmptyComponent={
          <Blank
            icon={Layers}
            title={t('series.emptyTitle')}
            body={t('series.emptyBody')}
            action={add}
          />
        }
      />
      {editing && (
        <NameSheet kind="series" record={editing} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}

export function SeriesScreen(): ReactElement {
  const { t } = useTranslation('library');
  return (
    <ScreenPage fill title={t('series.title')}>
      <SeriesList />
    </ScreenPage>
  );
}
