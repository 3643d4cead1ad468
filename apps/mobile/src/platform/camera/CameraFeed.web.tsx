import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type MouseEvent,
  type ReactElement,
} from 'react';
import type { CameraFeedProps } from './types';
import { useLatest } from './useLatest';
import {
  applyControl,
  cameraProblem,
  hasTorch,
  openStream,
  pumpFrames,
  takeStill,
} from './videoStream';

const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

export function CameraFeed(props: CameraFeedProps): ReactElement {
  const { active, torch = false } = props;
  const latest = useLatest(props);
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);

  useEffect(() => {
    const element = video.current;
    if (!active || !element) return;
    let closed = false;
    let opened: MediaStreamTrack | undefined;
    const fail = (error: unknown): void => {
      if (!closed) latest.current.onState({ status: cameraProblem(error), hasTorch: false });
    };
    latest.current.onState({ status: 'starting', hasTorch: false });
    openStream()
      .then(async (stream) => {
        opened = stream.getVideoTracks()[0]!;
        if (closed) return opened.stop();
        opened.onended = fail;
        element.srcObject = stream;
        await element.play();
        setTrack(opened);
        latest.current.onState({ status: 'ready', hasTorch: hasTorch(opened) });
      })
      .catch(fail);
    const stopFrames = pumpFrames(element, () => latest.current.frames);
    return () => {
      closed = true;
      stopFrames();
      opened?.stop();
      element.srcObject = null;
      setTrack(null);
    };
  }, [active, latest]);

  useEffect(() => {
    if (track && hasTorch(track)) applyControl(track, { torch });
  }, [track, torch]);

  useImperativeHandle(props.shutter, () => ({ take: () => takeStill(video.current!) }), []);

  const focus = ({ currentTarget, nativeEvent }: MouseEvent<HTMLVideoElement>): void => {
    const x = nativeEvent.offsetX / currentTarget.clientWidth;
    const y = nativeEvent.offsetY / currentTarget.clientHeight;
    if (track) applyControl(track, { pointsOfInterest: [{ x, y }] });
  };

  return <video ref={video} style={COVER} muted playsInline aria-hidden onClick={focus} />;
}
