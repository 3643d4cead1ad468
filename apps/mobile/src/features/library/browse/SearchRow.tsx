import { BOOK_ORDERS } from '@bookbox/rules';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../../components/Action';
import { SearchBox } from '../../../components/fields/SearchBox';
import { SelectSheet } from '../../../components/fields/SelectBox';
import { Column, Inline } from '../../../components/Flex';
import { useBookFilter, useBookView } from './browseState';

const setSearch = (search: string): void => useBookFilter.setState({ search });

export function SearchRow(): ReactElement {
  const { t } = useTranslation('library');
  const search = useBookFilter((filter) => filter.search);
  const { isGrid, order } = useBookView();
  const [isSorting, setSorting] = useState(false);
  return (
    <Inline>
      <Column grow>
        <SearchBox label={t('search')} value={search} onChange={setSearch} />
      </Column>
      <IconAction icon={ArrowUpDown} label={t('sort.label')} onPress={() => setSorting(true)} />
      <IconAction
        icon={isGrid ? List : LayoutGrid}
        label={t(isGrid ? 'showList' : 'showGrid')}
        onPress={() => void useBookView.setState({ isGrid: !isGrid })}
      />
      {isSorting && (
        <SelectSheet
          label={t('sort.label')}
          choices={BOOK_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={order}
          onChange={(value) => void useBookView.setState({ order: value })}
          onClose={() => setSorting(false)}
        />
      )}
    </Inline>
  );
}
