import { duplicateVerdict } from '@bookbox/rules';
import type { Reveal } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../api/records';
import { Notice } from '../../components/Notice';
import { useDuplicates } from '../library/useBooks';

/** Never names the book, which may still be covered. */
export function OwnedWarning({ reveal }: { reveal: Reveal }): ReactElement | null {
  const { t } = useTranslation('community');
  const { title, author, boxId, label } = reveal;
  const boxName = useRecord('boxes', boxId)?.name;
  const verdict = duplicateVerdict(useDuplicates({ title, author, boxId, boxName }));
  if (!verdict || verdict.kind === 'imported') return null;
  return <Notice tone="caution" text={t(`reveals.${verdict.kind}.${label}`)} />;
}
