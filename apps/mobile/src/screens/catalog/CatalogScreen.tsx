import { nameKey } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import BookUp from 'lucide-react-native/icons/book-up';
import Inbox from 'lucide-react-native/icons/inbox';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { SearchBox } from '../../components/fields/SearchBox';
import { EntryRow } from '../../components/EntryRow';
import { ScreenPage } from '../../components/ScreenPage';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { useCatalogBoxes } from '../../features/catalog/useCatalogBoxes';

const MOST_LISTED = 40;

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();
  const boxes = useCatalogBoxes();
  const [search, setSearch] = useState('');
  const wanted = nameKey(search);
  const found = wanted ? boxes.filter(({ name }) => nameKey(name).includes(wanted)) : boxes;
  const propose = {
    label: t('propose.box'),
    onPress: () => navigation.navigate('BoxForm', found.length === 0 ? { name: search } : {}),
  };

  return (
    <ScreenPage
      title={t('title')}
      caption={t('boxes', { count: boxes.length })}
      actions={<IconAction icon={Plus} {...propose} />}
    >
      <Panel flush>
        <EntryRow
          icon={Inbox}
          title={t('proposals.title')}
          onPress={() => navigation.navigate('Proposals')}
        />
        <EntryRow
          icon={BookUp}
          title={t('propose.anEdition')}
          onPress={() => navigation.navigate('EditionOffer')}
        />
      </Panel>
      <SearchBox label={t('search')} value={search} onChange={setSearch} />
      {found.length > 0 ? (
        <Panel flush>
          {found.slice(0, MOST_LISTED).map(({ id, name, waitlistOnly }) => (
            <EntryRow
              key={id}
              title={name}
              detail={waitlistOnly ? t('waitlistOnly') : undefined}
              onPress={() => navigation.navigate('CatalogBox', { id })}
            />
          ))}
        </Panel>
      ) : boxes.length > 0 ? (
        <Blank
          icon={PackageSearch}
          title={t('notFoundTitle')}
          body={t('notFoundBody')}
          action={propose}
        />
      ) : (
        <Blank
          icon={PackageSearch}
          tone="neutral"
          title={t('notLoadedTitle')}
          body={t('notLoadedBody')}
        />
      )}
      {found.length > MOST_LISTED && (
        <Txt ink="faint">{t('common:searchForMore', { count: found.length - MOST_LISTED })}</Txt>
      )}
    </ScreenPage>
  );
}
