import { overlayColours } from '@bookbox/design';
import type { Corners } from '@bookbox/imaging';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ViewSize } from '../../../platform/camera';
import { asPixels, WHOLE_PICTURE } from './framing';

interface Props {
  corners: Corners;
  size: ViewSize;
  /** A guide is dashed, and the edges found in the preview are drawn over it without a shade. */
  kind: 'guide' | 'found' | 'crop';
}

export function Outline({ corners, size, kind }: Props): ReactElement {
  const pathOf = (points: Corners): string => `M${asPixels(points, size).join('L')}Z`;
  const path = pathOf(corners);
  return (
    <View aria-hidden testID={`outline-${kind}`} style={styles.over}>
      <Svg {...size}>
        {kind !== 'found' && (
          <Path d={pathOf(WHOLE_PICTURE) + path} fillRule="evenodd" fill={overlayColours.shade} />
        )}
        <Path
          d={path}
          fill="none"
          stroke={kind === 'found' ? overlayColours.found : overlayColours.ink}
          strokeWidth={kind === 'found' ? 3 : 2}
          strokeDasharray={kind === 'guide' ? '8 6' : undefined}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
