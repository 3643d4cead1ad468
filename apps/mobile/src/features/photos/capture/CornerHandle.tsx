import { overlayColours, TOUCH_TARGET } from '@bookbox/design';
import type { Point } from '@bookbox/imaging';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Touch } from '../../../components/Touch';
import type { ViewSize } from '../../../platform/camera';

interface Props {
  label: string;
  /** In fractions of the picture, whose size on screen is `size`. */
  point: Point;
  size: ViewSize;
  selected: boolean;
  onSelect(): void;
  onMove(point: Point): void;
}

const HALF = TOUCH_TARGET / 2;

export function CornerHandle(props: Props): ReactElement {
  const { label, point, size, selected, onSelect, onMove } = props;
  const x = point[0] * size.width;
  const y = point[1] * size.height;
  // The corner keeps its distance from the finger, so that it need not be hidden under it.
  const grip = useRef<Point>([0, 0]);
  return (
    <View
      style={[styles.handle, { left: x - HALF, top: y - HALF }]}
      onStartShouldSetResponderCapture={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        grip.current = [nativeEvent.pageX - x, nativeEvent.pageY - y];
        onSelect();
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) =>
        onMove([(pageX - grip.current[0]) / size.width, (pageY - grip.current[1]) / size.height])
      }
    >
      <Touch role="radio" aria-label={label} aria-checked={selected} onPress={onSelect}>
        <Svg width={TOUCH_TARGET} height={TOUCH_TARGET}>
          <Circle
            cx={HALF}
            cy={HALF}
            r={selected ? 16 : 11}
            fill="none"
            stroke={overlayColours.shade}
            strokeWidth={7}
          />
          <Circle
            cx={HALF}
            cy={HALF}
            r={selected ? 16 : 11}
            fill="none"
            stroke={selected ? overlayColours.found : overlayColours.ink}
            strokeWidth={3}
          />
        </Svg>
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
});
