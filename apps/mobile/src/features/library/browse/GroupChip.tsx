import { countByGroup, filterBooks, sortByName } from '@bookbox/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readRecordMap, useRecordMap } from '../../../api/records';
import type { Choice } from '../../../components/fields/ChoiceBox';
import { SelectSheet } from '../../../components/fields/SelectBox';
import { FilterChip } from '../../../components/FilterChip';
import { readBooks } from '../useBooks';
import { useBookFilter } from './browseState';

interface Props {
  kind: 'shelves' | 'series';
  value: string | null;
}

/** Filters by one shelf or one series. Each is offered with the count that choosing it shows. */
export const GroupChip = memo(function GroupChip({ kind, value }: Props): ReactElement | null {
  const { t } = useTranslation('library');
  const groups = useRecordMap(kind);
  const [choices, setChoices] = useState<Choice<string | null>[]>();
  if (groups.size === 0) return null;

  const field = kind === 'shelves' ? 'shelfId' : 'seriesId';
  const all = t(`filter.all.${kind}`);

  function open(): void {
    const others = { ...useBookFilter.getState(), [field]: null };
    const counts = countByGroup(
      filterBooks(readBooks(), others, readRecordMap('series')).books,
      kind,
    );
    const offered = sortByName(
      [...groups.values()].filter(({ id }) => counts.has(id) || id === value),
    );
    setChoices([
      { value: null, label: all },
      ...offered.map(({ id, name }) => ({ value: id, label: `${name} (${counts.get(id) ?? 0})` })),
    ]);
  }

  return (
    <>
      <FilterChip
        role="button"
        label={groups.get(value ?? '')?.name ?? all}
        icon={ChevronDown}
        on={value !== null}
        onPress={open}
      />
      {choices && (
        <SelectSheet
          label={t(`${kind}.title`)}
          choices={choices}
          value={value}
          onChange={(id) => useBookFilter.setState({ [field]: id })}
          onClose={() => setChoices(undefined)}
        />
      )}
    </>
  );
});
