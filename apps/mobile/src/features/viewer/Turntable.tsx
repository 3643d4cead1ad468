import type { Pose } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { BookCanvas } from '../../platform/book3d/BookCanvas';
import type { BookCanvasProps } from '../../platform/book3d/types';

const DEGREES_A_POINT = 0.6;

/** The 3D book, turned by dragging. It brings three with it, so it is loaded only when shown. */
export function Turntable({
  onTurn,
  ...canvas
}: BookCanvasProps & { onTurn(by: Pose): void }): ReactElement {
  const { t } = useTranslation('viewer');
  const drag = usePanGesture({
    testID: 'turn',
    disableReanimated: true,
    minDistance: 2,
    onUpdate: ({ changeX, changeY }) =>
      onTurn({ yaw: changeX * DEGREES_A_POINT, pitch: changeY * DEGREES_A_POINT }),
  });
  return (
    <GestureDetector gesture={drag}>
      <View accessible role="img" aria-label={t('book')} style={styles.stage}>
        <View aria-hidden style={styles.canvas}>
          <BookCanvas {...canvas} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
