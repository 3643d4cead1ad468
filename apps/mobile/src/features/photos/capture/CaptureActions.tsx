import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action, IconAction } from '../../../components/Action';
import { Inline } from '../../../components/Flex';
import { choosePicture } from '../../../platform/photos/pictures';
import type { ShotState } from './useShot';

interface Props {
  state: ShotState;
  /** Missing until the camera is ready. */
  onTake?(): void;
  onNext(): void;
}

export function CaptureActions({ state, onTake, onNext }: Props): ReactElement {
  const { t } = useTranslation('photos');
  const { shot, busy } = state;
  if (shot) {
    return (
      <Inline>
        <Action label={t('retake')} disabled={busy} onPress={state.discard} />
        <Action
          grow
          kind="main"
          label={t('crop.save')}
          busy={busy}
          onPress={() => state.save(onNext)}
        />
      </Inline>
    );
  }
  return (
    <Inline>
      <IconAction
        icon={Images}
        label={t('capture.choose')}
        disabled={busy}
        onPress={() => state.start(choosePicture)}
      />
      <Action
        grow
        kind="main"
        icon={Camera}
        label={t('capture.take')}
        busy={busy}
        disabled={!onTake}
        onPress={onTake}
      />
      <Action label={t('capture.skip')} disabled={busy} onPress={onNext} />
    </Inline>
  );
}
