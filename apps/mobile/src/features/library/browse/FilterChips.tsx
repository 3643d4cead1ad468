import { space } from '@bookbox/design';
import { BADGE_KINDS, type BadgeKind } from '@bookbox/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { FilterChip } from '../../../components/FilterChip';
import { BADGE_LOOKS } from '../badges/badgeLooks';
import { useBookFilter } from './browseState';
import { GroupChip } from './GroupChip';
import type { ShownBooks } from './useShownBooks';

const BadgeChip = memo(function BadgeChip({ kind, count }: { kind: BadgeKind; count: number }) {
  const { t } = useTranslation('library');
  const on = useBookFilter(({ badges }) => badges.includes(kind));
  const { icon, tone } = BADGE_LOOKS[kind];
  const toggle = (): void =>
    useBookFilter.setState(({ badges }) => ({
      badges: on ? badges.filter((other) => other !== kind) : [...badges, kind],
    }));
  return (
    <FilterChip
      on={on}
      count={count}
      label={t(`badges.${kind}`)}
      icon={icon}
      tone={tone}
      onPress={toggle}
    />
  );
});

/** Badges, a shelf and a series, which narrow the list together. */
export function FilterChips({ shown }: { shown: ShownBooks }): ReactElement {
  const { shelfId, seriesId } = shown.filter;
  const groups = (
    <>
      <GroupChip kind="shelves" value={shelfId} />
      <GroupChip kind="series" value={seriesId} />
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
        <BadgeChip key={kind} kind={kind} count={shown.badgeCounts[kind]} />
      ))}
      {!isGrouped && groups}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -space.page },
  chips: { gap: space.sm, paddingHorizontal: space.page },
});
