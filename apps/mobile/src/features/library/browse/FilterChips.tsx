import { space } from '@bookbox/design';
import {
  BADGE_KINDS,
  type BadgeKind,
  type BookFilter,
  type FilteredBooks,
  sortByName,
} from '@bookbox/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useRecordMap } from '../../../api/records';
import { SelectSheet } from '../../../components/fields/SelectBox';
import { FilterChip } from '../../../components/FilterChip';
import { BADGE_LOOKS } from '../badges/badgeLooks';
import { useBookFilter } from './browseState';

interface GroupProps {
  kind: 'shelves' | 'series';
  value: string | null;
  counts: ReadonlyMap<string, number>;
  onChange(id: string | null): void;
}

function GroupChip({ kind, value, counts, onChange }: GroupProps): ReactElement | null {
  const { t } = useTranslation('library');
  const groups = useRecordMap(kind);
  const [isOpen, setOpen] = useState(false);
  if (groups.size === 0) return null;

  const all = t(`filter.all.${kind}`);
  const choice = ({ id, name }: { id: string; name: string }) => ({
    value: id,
    label: t('filter.choice', { name, count: counts.get(id) ?? 0 }),
  });
  return (
    <>
      <FilterChip
        role="button"
        label={groups.get(value ?? '')?.name ?? all}
        icon={ChevronDown}
        on={value !== null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SelectSheet<string | null>
          label={t(`${kind}.title`)}
          choices={[
            { value: null, label: all },
            ...sortByName(
              [...groups.values()].filter(({ id }) => counts.has(id) || id === value),
            ).map(choice),
          ]}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** Badges, a shelf and a series, which narrow the list together. */
export function FilterChips({
  shown,
}: {
  shown: FilteredBooks & { filter: BookFilter };
}): ReactElement {
  const { t } = useTranslation('library');
  const { badges, shelfId, seriesId } = shown.filter;
  const toggle = (kind: BadgeKind): void =>
    useBookFilter.setState({
      badges: BADGE_KINDS.filter((each) => badges.includes(each) !== (each === kind)),
    });
  const groups = (
    <>
      <GroupChip
        kind="shelves"
        value={shelfId}
        counts={shown.shelfCounts}
        onChange={(id) => useBookFilter.setState({ shelfId: id })}
      />
      <GroupChip
        kind="series"
        value={seriesId}
        counts={shown.seriesCounts}
        onChange={(id) => useBookFilter.setState({ seriesId: id })}
      />
    </>
  );
  // A chosen shelf or series leads the row, so that what narrows the list is in view.
  const isGrouped = shelfId !== null || seriesId !== null;
  return (
    <ScrollView
      key={String(isGrouped)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.chips}
    >
      {isGrouped && groups}
      {BADGE_KINDS.map((kind) => (
        <FilterChip
          key={kind}
          label={t(`badges.${kind}`)}
          icon={BADGE_LOOKS[kind].icon}
          tone={BADGE_LOOKS[kind].tone}
          count={shown.badgeCounts[kind]}
          on={badges.includes(kind)}
          onPress={() => toggle(kind)}
        />
      ))}
      {!isGrouped && groups}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -space.page },
  chips: { gap: space.sm, paddingHorizontal: space.page },
});
