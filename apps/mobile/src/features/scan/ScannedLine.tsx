import type { BatchEntry } from '@bookbox/rules';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Inline } from '../../components/Flex';
import { Txt } from '../../components/Txt';
import { BadgeRow } from '../library/badges/BadgeRow';
import { BookCover } from '../library/BookCover';
import { BookHeading } from '../library/BookHeading';

interface Props extends PropsWithChildren {
  entry: BatchEntry;
  /** Its look-up is under way, rather than waiting for a network. */
  isLooking: boolean;
}

/** A scanned book, which may have no title yet. Children go under its ISBN. */
export function ScannedLine({
  entry: { scanned, details, isSaved },
  isLooking,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('scan');
  const missing = scanned.found === null ? 'unknown' : isLooking ? 'looking' : 'waiting';
  const byline = [details.author, details.box.boxName].filter(Boolean).join(' · ');
  return (
    <Inline gap="md" top>
      <BookCover title={details.title || '?'} width={48} />
      <Column gap="xs" grow>
        <Column gap="none">
          <BookHeading
            title={details.title || t(`result.${missing}`)}
            byline={byline}
            ink={details.title ? 'plain' : 'faint'}
          />
          <Txt type="caption">{t('result.isbn', { isbn: scanned.isbn })}</Txt>
        </Column>
        {isSaved && <BadgeRow badges={details} />}
        {children}
      </Column>
    </Inline>
  );
}
