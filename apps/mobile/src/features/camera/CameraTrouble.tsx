import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { type CameraProblem, openCameraSettings } from '../../platform/camera';

interface Props {
  problem: CameraProblem;
  /** A sentence on what can be done without the camera. */
  instead: string;
}

export function CameraTrouble({ problem, instead }: Props): ReactElement {
  const { t } = useTranslation('camera');
  const openSettings = problem === 'denied' ? openCameraSettings : null;
  const remedy = problem === 'denied' && !openSettings ? 'deniedInBrowser' : problem;
  return (
    <Blank
      icon={CameraOff}
      tone="caution"
      title={t(`titles.${problem}`)}
      body={`${t(`remedies.${remedy}`)} ${instead}`}
      action={
        openSettings ? { label: t('openSettings'), onPress: () => void openSettings() } : undefined
      }
    />
  );
}
