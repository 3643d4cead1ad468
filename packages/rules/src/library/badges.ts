import type { Badges, Change, Copy } from '@bookbox/schemas';

export const BADGE_KINDS = ['signed', 'numbered', 'sprayedEdges'] as const;
export type BadgeKind = (typeof BADGE_KINDS)[number];

export const NO_BADGES: Badges = {
  signed: false,
  signedKind: null,
  numbered: null,
  sprayedEdges: false,
  edgeKind: null,
};

export function badgesOf({ signed, signedKind, numbered, sprayedEdges, edgeKind }: Badges): Badges {
  return { signed, signedKind, numbered, sprayedEdges, edgeKind };
}

/** Whether the copy has this badge or, with no kind given, any. */
export function hasBadge(badges: Badges, kind?: BadgeKind): boolean {
  if (!kind) return BADGE_KINDS.some((each) => hasBadge(badges, each));
  return kind === 'numbered' ? badges.numbered !== null : badges[kind];
}

/** The fields that switch one badge. Its kind or number goes off with it. */
export function switchBadge(kind: BadgeKind, on: boolean): Partial<Badges> {
  if (kind === 'numbered') return { numbered: on ? '' : null };
  if (kind === 'signed') return on ? { signed: true } : { signed: false, signedKind: null };
  return on ? { sprayedEdges: true } : { sprayedEdges: false, edgeKind: null };
}

/** Sets badge fields of a copy. Only a book in hand has badges, so giving one marks it as owned. */
export function badgeChange(copy: Copy, fields: Partial<Badges>): Change {
  const claims = !copy.owned && hasBadge({ ...copy, ...fields });
  return {
    op: 'put',
    kind: 'copies',
    id: copy.id,
    fields: claims ? { ...fields, owned: true } : fields,
  };
}
