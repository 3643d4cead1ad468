import { COLUMN_WIDTH, corners, overlayColours, space } from '@bookbox/design';
import type { Sightings } from '@bookbox/rules';
import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconAction } from '../../components/Action';
import { Txt } from '../../components/Txt';
import { CameraFeed, type CameraState } from '../../platform/camera';
import { CameraTrouble } from '../camera/CameraTrouble';
import { useDuplicateIndex } from '../library/useBooks';
import { useBarcodeReader } from './useBarcodeReader';

interface Props {
  /** Null stops reading, while the preview runs on. */
  onCode: ((code: string) => void) | null;
  sightings: Sightings;
  /** Turns the guide green. */
  hasFound: boolean;
  /** Shown under the preview. Null when a result needs the room. */
  help: string | null;
}

const GUIDE_CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

export function ScanFinder({ onCode, sightings, hasFound, help }: Props): ReactElement {
  const { t } = useTranslation(['scan', 'camera']);
  const [{ status, hasTorch }, setCamera] = useState<CameraState>({
    status: 'starting',
    hasTorch: false,
  });
  const [torch, setTorch] = useState(false);
  // Built while the camera starts, so that the first book read is looked up at once.
  useDuplicateIndex();
  const reader = useBarcodeReader(onCode, sightings);
  const height = Math.round(useWindowDimensions().height * 0.33);
  const problem = status === 'ready' || status === 'starting' ? null : status;
  const borderColor = hasFound ? overlayColours.found : overlayColours.ink;
  return (
    <>
      {problem &&
        (help ? (
          <CameraTrouble problem={problem} instead={t('noCamera')} />
        ) : (
          <Txt type="caption">{t(`camera:titles.${problem}`)}</Txt>
        ))}
      <View style={[styles.finder, { height }, problem && styles.gone]}>
        <CameraFeed {...reader} active={useIsFocused()} torch={torch} onState={setCamera} />
        <View style={styles.guide}>
          {GUIDE_CORNERS.map((corner) => (
            <View key={corner} style={[styles.corner, styles[corner], { borderColor }]} />
          ))}
        </View>
        <Txt type="small" ink="onFill" maxFontSizeMultiplier={1.3} style={styles.aim}>
          {t(status === 'ready' ? 'aim' : 'starting')}
        </Txt>
        {hasTorch && (
          <IconAction
            role="switch"
            aria-checked={torch}
            kind={torch ? 'main' : 'plain'}
            icon={torch ? Flashlight : FlashlightOff}
            label={t('torch')}
            style={styles.torch}
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
      {help && !problem && <Txt ink="faint">{help}</Txt>}
    </>
  );
}

const LINE = 3;

const styles = StyleSheet.create({
  finder: {
    overflow: 'hidden',
    borderRadius: corners.card,
    backgroundColor: overlayColours.ground,
  },
  // The feed stays mounted, to notice when access is granted in Settings.
  gone: { display: 'none' },
  guide: {
    position: 'absolute',
    top: '22%',
    bottom: '22%',
    left: '10%',
    right: '10%',
    borderRadius: corners.card,
    // Dims all around the guide, which would otherwise vanish against a white label.
    boxShadow: `0 0 0 ${COLUMN_WIDTH}px ${overlayColours.shade}`,
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', width: space.xxl, height: space.xxl },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: LINE,
    borderLeftWidth: LINE,
    borderTopLeftRadius: corners.card,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: LINE,
    borderRightWidth: LINE,
    borderTopRightRadius: corners.card,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: LINE,
    borderLeftWidth: LINE,
    borderBottomLeftRadius: corners.card,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: LINE,
    borderRightWidth: LINE,
    borderBottomRightRadius: corners.card,
  },
  aim: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', top: space.sm, right: space.sm },
});
