import { BADGE_KINDS, type BadgeKind, hasBadge } from '@bookbox/rules';
import { type Badges, readNumbering } from '@bookbox/schemas';
import type { TFunction } from 'i18next';

type Translate = TFunction<'library'>;

function numberedLabel(written: string, t: Translate, spoken: boolean): string {
  const numbering = readNumbering(written);
  if (!numbering) return t('badges.numbered');
  if (numbering.form === 'text') return t('badges.numberedAs', { number: numbering.text });

  const { run } = numbering;
  const mark = numbering.form === 'letter' ? numbering.letter : numbering.number;
  // A screen reader would say "42/500" as a fraction or a date.
  const number =
    run === null ? mark : t(spoken ? 'badges.spokenRun' : 'badges.run', { number: mark, run });
  return numbering.form === 'letter'
    ? t('badges.letter', { letter: number })
    : t('badges.numberedAs', { number });
}

export function badgeLabel(badges: Badges, kind: BadgeKind, t: Translate, spoken = false): string {
  if (kind === 'numbered') return numberedLabel(badges.numbered ?? '', t, spoken);
  const { signedKind, edgeKind } = badges;
  const badge = t(`badges.${kind}`);
  if (kind === 'signed' && signedKind) {
    return spoken
      ? `${badge} (${t(`badges.signedKinds.${signedKind}`)})`
      : t(`badges.signedPills.${signedKind}`);
  }
  if (kind === 'sprayedEdges' && edgeKind) {
    return spoken
      ? `${badge} (${t(`badges.edgeKinds.${edgeKind}`)})`
      : t(`badges.edgePills.${edgeKind}`);
  }
  return badge;
}

/** All of a copy's badges, as a screen reader says them. */
export function spokenBadges(badges: Badges, t: Translate): string {
  return BADGE_KINDS.filter((kind) => hasBadge(badges, kind))
    .map((kind) => badgeLabel(badges, kind, t, true))
    .join(', ');
}
