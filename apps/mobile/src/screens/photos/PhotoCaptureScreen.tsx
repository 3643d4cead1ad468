import { space } from '@bookbox/design';
import { faceToResume, nextMissingFace } from '@bookbox/rules';
import { FACES } from '@bookbox/schemas';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../api/records';
import { Column } from '../../components/Flex';
import { GonePage } from '../../components/GonePage';
import { Notice } from '../../components/Notice';
import { ScreenPage } from '../../components/ScreenPage';
import { Txt } from '../../components/Txt';
import { CaptureActions } from '../../features/photos/capture/CaptureActions';
import { CropEditor } from '../../features/photos/capture/CropEditor';
import { FaceSteps } from '../../features/photos/capture/FaceSteps';
import { useShot } from '../../features/photos/capture/useShot';
import { Viewfinder } from '../../features/photos/capture/Viewfinder';
import { useCopyPhotos } from '../../features/photos/useCopyPhotos';
import type { CameraState, Shutter } from '../../platform/camera';

/** With a `face`, the screen closes once that one is done. */
type Params = { copyId: string; face?: string };

function Capture({ copyId, face: asked }: Params): ReactElement {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const photos = useCopyPhotos(copyId);
  const onlyFace = FACES.find((name) => name === asked);
  const [face, setFace] = useState(onlyFace ?? faceToResume(photos));
  const [status, setStatus] = useState<CameraState['status']>('starting');
  const shutter = useRef<Shutter>(null);
  const state = useShot(copyId, face);
  const { shot, busy } = state;
  const isCropping = shot !== null;
  // On iOS, dragging a corner to the right would otherwise be a swipe back.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isCropping }), [navigation, isCropping]);

  const take = (): void => state.start(() => shutter.current!.take());
  function goOn(): void {
    const next = face !== onlyFace && nextMissingFace(photos, face);
    if (next) setFace(next);
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ScreenPage
      fill
      title={t(`faces.${face}`)}
      caption={t('capture.caption', { at: FACES.indexOf(face) + 1, total: FACES.length })}
      footer={
        <CaptureActions
          state={state}
          onTake={status === 'ready' ? take : undefined}
          onNext={goOn}
        />
      }
    >
      <Column gap="sm" style={styles.content}>
        {!shot && <FaceSteps photos={photos} current={face} disabled={busy} onChoose={setFace} />}
        <Txt
          type="small"
          ink={shot && !shot.found ? 'caution' : 'faint'}
          aria-live="polite"
          maxFontSizeMultiplier={1.6}
        >
          {shot ? t(shot.found ? 'crop.found' : 'crop.notFound') : t(`hints.${face}`)}
        </Txt>
        {state.failure && <Notice tone="danger" text={state.failure} />}
        <View style={styles.fill}>
          <View aria-hidden={isCropping} style={[StyleSheet.absoluteFill, shot && styles.away]}>
            <Viewfinder
              face={face}
              paused={busy || isCropping}
              shutter={shutter}
              status={status}
              onStatus={setStatus}
            />
          </View>
          {shot && <CropEditor shot={shot} onChange={state.reframe} />}
        </View>
      </Column>
    </ScreenPage>
  );
}

export function PhotoCaptureScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const { t } = useTranslation('photos');
  const copy = useRecord('copies', route.params.copyId);
  return copy ? <Capture key={copy.id} {...route.params} /> : <GonePage title={t('title')} />;
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: space.page, paddingBottom: space.md },
  fill: { flex: 1 },
  // Hidden but still mounted, so that the camera is ready for the next face.
  away: { opacity: 0, pointerEvents: 'none' },
});
