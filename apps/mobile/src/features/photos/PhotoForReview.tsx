import type { PhotoItem } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Flex';
import { Txt } from '../../components/Txt';
import { PhotoPicture } from './PhotoPicture';

/** A shared photo in the moderation queue, with all that approving it makes public. */
export function PhotoForReview({ item: { photo, edition } }: { item: PhotoItem }): ReactElement {
  const { t } = useTranslation('photos');
  const name = t(`faces.${photo.face}`);
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Txt type="caption">{t('open', { name })}</Txt>
        {edition.title ? <Txt type="heading">{edition.title}</Txt> : null}
        <Txt type="small" ink="faint">
          {[edition.author, edition.boxName, edition.isbn].filter(Boolean).join(' · ')}
        </Txt>
      </Column>
      <PhotoPicture photo={photo} label={name} />
      <Txt type="small">{t('creditOne', { name: photo.creditName })}</Txt>
    </Column>
  );
}
