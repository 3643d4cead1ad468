import { sharingStatus } from '@bookbox/rules';
import type { Photo, SharedPhoto } from '@bookbox/schemas';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../../components/Action';
import { Inline } from '../../../components/Flex';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Txt } from '../../../components/Txt';
import { removePhoto } from '../photoEdits';
import { PhotoPicture } from '../PhotoPicture';

interface Props {
  photo: Photo | SharedPhoto;
  onRetake(): void;
  onClose(): void;
}

function OwnPhotoActions({ photo, onRetake, onClose }: Props & { photo: Photo }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const [isAsking, setAsking] = useState(false);
  const status = sharingStatus(photo);
  const remove = (): void => {
    onClose();
    void removePhoto(photo);
  };
  // Asked in place, since iOS cannot open one sheet while another closes.
  if (isAsking) {
    return (
      <Notice tone="danger" title={t('remove.title')} text={t('remove.body')}>
        <Inline wrap>
          <Action grow label={t('common:cancel')} onPress={() => setAsking(false)} />
          <Action grow kind="danger" label={t('remove.confirm')} onPress={remove} />
        </Inline>
      </Notice>
    );
  }
  return (
    <>
      <Txt type="small" ink="faint">
        {t(`status.${status}`)} {status === 'rejected' && photo.reviewNote}
      </Txt>
      <Inline wrap>
        <Action grow icon={Trash} label={t('remove.action')} onPress={() => setAsking(true)} />
        <Action grow icon={Camera} label={t('retake')} onPress={onRetake} />
      </Inline>
    </>
  );
}

export function PhotoSheet(props: Props): ReactElement {
  const { t } = useTranslation('photos');
  const { photo, onClose } = props;
  const name = t(`faces.${photo.face}`);
  return (
    <Sheet title={name} onClose={onClose}>
      <PhotoPicture photo={photo} label={name} />
      {'id' in photo ? (
        <OwnPhotoActions {...props} photo={photo} />
      ) : (
        <Txt type="small" ink="faint">
          {t('creditOne', { name: photo.creditName })}
        </Txt>
      )}
    </Sheet>
  );
}
