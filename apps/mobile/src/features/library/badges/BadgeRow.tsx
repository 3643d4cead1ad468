import { badgeColours, corners, space } from '@bookbox/design';
import { BADGE_KINDS, type BadgeKind, hasBadge } from '@bookbox/rules';
import type { Badges } from '@bookbox/schemas';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Txt } from '../../../components/Txt';
import { PlainView } from '../../../platform/plainViews';
import { badgeLabel, spokenBadges } from './badgeLabels';
import { BADGE_LOOKS } from './badgeLooks';

const BadgePill = memo(function BadgePill({ kind, label }: { kind: BadgeKind; label: string }) {
  const { icon: Icon, colour } = BADGE_LOOKS[kind];
  return (
    <PlainView style={[styles.pill, { backgroundColor: colour }]} testID={`badge-${kind}`}>
      <Icon size={12} color={badgeColours.ink} strokeWidth={2.25} style={styles.icon} aria-hidden />
      <Txt type="tiny" numberOfLines={2} style={styles.word}>
        {label}
      </Txt>
    </PlainView>
  );
});

/** A copy's badges as solid pills, which a screen reader says as one phrase. */
export function BadgeRow({ badges }: { badges: Badges }): ReactElement | null {
  const { t } = useTranslation('library');
  const kinds = BADGE_KINDS.filter((kind) => hasBadge(badges, kind));
  if (kinds.length === 0) return null;
  return (
    <PlainView accessible role="img" aria-label={spokenBadges(badges, t)} style={styles.row}>
      {kinds.map((kind) => (
        <BadgePill key={kind} kind={kind} label={badgeLabel(badges, kind, t)} />
      ))}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: corners.card,
  },
  icon: { flexShrink: 0 },
  word: { color: badgeColours.ink },
});
