import { corners, overlayColours } from '@bookbox/design';
import { type Corners, EDGE_SEARCH_SIDE } from '@bookbox/imaging';
import type { Face } from '@bookbox/schemas';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type Ref, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  CameraFeed,
  type CameraState,
  type FrameRequest,
  type Shutter,
  WHOLE_VIEW,
} from '../../../platform/camera';
import { pixelWork } from '../../../platform/photos/pixelWork';
import { CameraTrouble } from '../../camera/CameraTrouble';
import { asFractions, guideCorners } from './framing';
import { Outline } from './Outline';
import { useMeasured } from './useMeasured';

interface Props {
  face: Face;
  /** Stops looking for edges, while the camera keeps running for the next face. */
  paused: boolean;
  shutter: Ref<Shutter>;
  status: CameraState['status'];
  onStatus(status: CameraState['status']): void;
}

export function Viewfinder({ face, paused, shutter, status, onStatus }: Props): ReactElement {
  const { t } = useTranslation('photos');
  const [size, measure] = useMeasured();
  const [edges, setEdges] = useState<Corners | null>(null);
  const frames = useMemo(
    (): FrameRequest => ({
      region: WHOLE_VIEW,
      maxSide: 2 * EDGE_SEARCH_SIDE,
      restMs: 150,
      async onFrame(frame) {
        const found = await pixelWork.findCorners({ ...frame, channels: 1 });
        setEdges(found && asFractions(found, frame));
      },
    }),
    [],
  );
  useEffect(() => setEdges(null), [paused]);
  const problem = status === 'ready' || status === 'starting' ? null : status;
  return (
    <View style={[styles.finder, !problem && styles.dark]} onLayout={measure}>
      <CameraFeed
        active={useIsFocused()}
        shutter={shutter}
        frames={paused ? undefined : frames}
        onState={(state) => onStatus(state.status)}
      />
      {problem ? (
        <ScrollView style={styles.trouble}>
          <CameraTrouble problem={problem} instead={t('capture.noCamera')} />
        </ScrollView>
      ) : (
        size && (
          <>
            <Outline kind="guide" corners={guideCorners(face, size)} size={size} />
            {edges && !paused && <Outline kind="found" corners={edges} size={size} />}
          </>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { flex: 1, overflow: 'hidden', borderRadius: corners.card },
  dark: { backgroundColor: overlayColours.ground },
  trouble: { flex: 1 },
});
