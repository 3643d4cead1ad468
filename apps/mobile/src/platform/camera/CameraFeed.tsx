import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraFeedProps, CameraState, ViewSize } from './types';
import { useFrames } from './useFrames';
import { useLatest } from './useLatest';
import { useStills } from './useStills';
import { useSystemReader } from './useSystemReader';

/** The back camera's preview, covering its parent. It asks for permission when first shown. */
export function CameraFeed(props: CameraFeedProps): ReactElement | null {
  const { active, torch = false, frames, onSystemBarcode } = props;
  const latest = useLatest(props);
  const camera = useRef<CameraRef>(null);
  const device = useCameraDevice('back');
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  // Android still offers the prompt after one refusal.
  const [asked, setAsked] = useState(false);
  const [session, setSession] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [foreground, setForeground] = useState(true);
  const [view, setView] = useState<ViewSize | null>(null);

  useEffect(() => {
    if (canRequestPermission) void requestPermission().finally(() => setAsked(true));
  }, [canRequestPermission, requestPermission]);

  useEffect(() => {
    const watch = AppState.addEventListener('change', (to) => setForeground(to !== 'background'));
    return () => watch.remove();
  }, []);

  const frameOutput = useFrames(frames, view);
  const systemReader = useSystemReader(onSystemBarcode !== undefined, (code) => {
    if (!code.value || !camera.current || !view || !frames) return;
    const box = camera.current.convertScannedObjectCoordinatesToViewCoordinates(code).boundingBox;
    const x = (box.x + box.width / 2) / view.width - frames.region.x;
    const y = (box.y + box.height / 2) / view.height - frames.region.y;
    if (x >= 0 && y >= 0 && x <= frames.region.width && y <= frames.region.height) {
      onSystemBarcode?.(code.value);
    }
  });
  const stills = useStills(props.shutter, view);
  const outputs = useMemo(
    () => [frameOutput, systemReader, stills].filter((output) => output !== null),
    [frameOutput, systemReader, stills],
  );

  let status: CameraState['status'] = session;
  if (!hasPermission) status = canRequestPermission && !asked ? 'starting' : 'denied';
  else if (!device) status = 'absent';
  const hasTorch = device?.hasTorch ?? false;
  useEffect(() => latest.current.onState({ status, hasTorch }), [latest, status, hasTorch]);

  if (!hasPermission || !device) return null;
  const running = active && foreground;
  const canLight = hasTorch && running && session === 'ready';
  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={outputs}
      isActive={running}
      resizeMode="cover"
      allowHapticsAndSystemSoundsPlayback
      orientationSource="interface"
      torchMode={canLight ? (torch ? 'on' : 'off') : undefined}
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      onLayout={({ nativeEvent: { layout } }) =>
        setView({ width: layout.width, height: layout.height })
      }
      onStarted={() => setSession('ready')}
      onStopped={() => setSession((was) => (was === 'ready' ? 'starting' : was))}
      // A refused torch or focus is reported here too, and leaves a running camera usable.
      onError={() => setSession((was) => (was === 'ready' ? was : 'failed'))}
    />
  );
}
