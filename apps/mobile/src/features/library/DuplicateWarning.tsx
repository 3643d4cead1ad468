import { type DuplicateMatch, duplicateVerdict } from '@bookbox/rules';
import type { TFunction } from 'i18next';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { saveChanges } from '../../api/records';
import { Action } from '../../components/Action';
import { Notice } from '../../components/Notice';
import { Txt } from '../../components/Txt';
import { BookLine } from './BookLine';
import { importedLabel } from './bookLabels';

const MOST_LISTED = 3;

/** The warning in one line, or null when nothing matches. */
function duplicateHeadline(
  matches: readonly DuplicateMatch[],
  t: TFunction<'library'>,
): string | null {
  const verdict = duplicateVerdict(matches);
  if (!verdict) return null;
  if (verdict.kind === 'imported') return importedLabel(verdict.status, t);
  return t(`duplicate.${verdict.kind}`, { count: verdict.count });
}

export function matchNote({ copy, reason }: DuplicateMatch, t: TFunction<'library'>): string {
  const why = t(reason === 'other_edition' ? 'duplicate.otherReason' : `duplicate.${reason}`);
  return copy.owned ? why : `${why} · ${t('imported.short')}`;
}

/** The copies that a book would repeat, with their badges. Draws nothing when there are none. */
export function DuplicateWarning({
  matches,
}: {
  matches: readonly DuplicateMatch[];
}): ReactElement | null {
  const { t } = useTranslation('library');
  const headline = duplicateHeadline(matches, t);
  useEffect(() => {
    if (headline) AccessibilityInfo.announceForAccessibility(headline);
  }, [headline]);
  if (!headline) return null;

  const isOwned = duplicateVerdict(matches)?.kind === 'owned';
  // Claiming the imported row keeps its shelves, where saving would list the book twice.
  const claimable = isOwned ? undefined : matches.find(({ reason }) => reason === 'same_isbn');
  return (
    <Notice tone={isOwned ? 'caution' : 'note'} title={headline} testID="duplicate-warning">
      {matches.slice(0, MOST_LISTED).map((match) => (
        <BookLine key={match.copy.id} book={match} note={matchNote(match, t)} />
      ))}
      {claimable && (
        <Action
          label={t('imported.claim')}
          onPress={() =>
            void saveChanges([
              { op: 'put', kind: 'copies', id: claimable.copy.id, fields: { owned: true } },
            ])
          }
        />
      )}
      {matches.length > MOST_LISTED && (
        <Txt type="small">{t('duplicate.more', { count: matches.length - MOST_LISTED })}</Txt>
      )}
    </Notice>
  );
}
