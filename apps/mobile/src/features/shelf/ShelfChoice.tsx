import { sortByName } from '@bookbox/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordMap } from '../../api/records';
import { SelectSheet } from '../../components/fields/SelectBox';
import { FilterChip } from '../../components/FilterChip';
import { Inline } from '../../components/Flex';

interface Props {
  shelfId: string | undefined;
  onChange(shelfId: string | undefined): void;
}

export function ShelfChoice({ shelfId, onChange }: Props): ReactElement | null {
  const { t } = useTranslation('library');
  const shelves = useRecordMap('shelves');
  const [isOpen, setOpen] = useState(false);
  if (shelves.size === 0) return null;
  const all = t('filter.all.shelves');
  return (
    <Inline>
      <FilterChip
        role="button"
        label={shelves.get(shelfId ?? '')?.name ?? all}
        icon={ChevronDown}
        on={shelfId !== undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          label={t('shelves.title')}
          choices={[
            { value: undefined, label: all },
            ...sortByName([...shelves.values()]).map(({ id, name }) => ({
              value: id,
              label: name,
            })),
          ]}
          value={shelfId}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Inline>
  );
}
