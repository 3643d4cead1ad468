import type { Photo } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRefusedPhotos, useUploadRefusals } from '../../../api/photos/uploads';
import { Action } from '../../../components/Action';
import { Notice } from '../../../components/Notice';
import { Txt } from '../../../components/Txt';

export function UploadNotice({ photos }: { photos: Photo[] }): ReactElement | null {
  const { t } = useTranslation(['photos', 'common']);
  const waiting = photos.filter(({ storageKey }) => !storageKey);
  const refusal = useUploadRefusals((reasons) =>
    waiting.map(({ id }) => reasons[id]).find(Boolean),
  );
  const count = waiting.length;
  if (count === 0) return null;
  return refusal ? (
    <Notice tone="caution" title={t('upload.refused', { count })} text={refusal}>
      <Action label={t('common:retry')} onPress={sendRefusedPhotos} />
    </Notice>
  ) : (
    <Txt type="small" ink="faint">
      {t('upload.waiting', { count })}
    </Txt>
  );
}
