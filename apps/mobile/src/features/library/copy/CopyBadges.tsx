import { BADGE_KINDS, badgeChange, badgesOf, hasBadge } from '@bookbox/rules';
import { type Badges, type Copy, numberingSchema } from '@bookbox/schemas';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readRecordMap, saveChanges } from '../../../api/records';
import { showToast } from '../../../state/toasts';
import { BadgeEditor } from '../badges/BadgeEditor';
import { badgeLabel } from '../badges/badgeLabels';

const TYPING_PAUSE_MS = 800;

/** Saves each tap at once, and the number when typing pauses or the field or screen is left. */
export function CopyBadges({ copy }: { copy: Copy }): ReactElement {
  const { t } = useTranslation('library');
  const { id } = copy;
  const [typed, setTyped] = useState<string>();
  const unsaved = useRef<string>(undefined);

  const saveNumber = useCallback(async () => {
    const numbered = unsaved.current;
    if (numbered === undefined || !numberingSchema.safeParse(numbered).success) return;
    if (readRecordMap('copies').get(id)?.numbered == null) return;
    unsaved.current = undefined;
    await saveChanges([{ op: 'put', kind: 'copies', id, fields: { numbered } }]);
  }, [id]);
  useEffect(() => () => void saveNumber(), [saveNumber]);
  useEffect(() => {
    const timer = setTimeout(() => void saveNumber(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, saveNumber]);

  async function finishNumber(): Promise<void> {
    await saveNumber();
    if (unsaved.current === undefined) setTyped(undefined);
  }

  async function change(next: Badges, changed: Partial<Badges>): Promise<void> {
    if ('numbered' in changed) {
      const isTyping = copy.numbered !== null && next.numbered !== null;
      unsaved.current = isTyping ? (next.numbered ?? '') : undefined;
      setTyped(unsaved.current);
      if (isTyping) return;
    }
    if (!(await saveChanges([badgeChange(copy, changed)]))) return;
    // A slip of the thumb would otherwise lose a recorded number or kind.
    const removed = BADGE_KINDS.find((kind) => hasBadge(copy, kind) && !hasBadge(next, kind));
    if (!removed) return;
    const before = Object.fromEntries(
      Object.entries(badgesOf(copy)).filter(([name]) => name in changed),
    );
    showToast({
      text: t('badges.removed', { badge: badgeLabel(copy, removed, t) }),
      undo: () => saveChanges([badgeChange(copy, before)]),
    });
  }

  return (
    <BadgeEditor
      value={{ ...copy, numbered: copy.numbered === null ? null : (typed ?? copy.numbered) }}
      onChange={(next, changed) => void change(next, changed)}
      onNumberDone={() => void finishNumber()}
    />
  );
}
