import { luminanceFromRgba, type PixelRect, type Pixels } from '@bookbox/imaging';
import { bitmapPixels } from '../photos/pixelWork.web';
import { frameCrop, WHOLE_VIEW } from './frameCrop';
import type { CameraProblem, FrameRequest, ViewRegion } from './types';

/** Image Capture controls, which the DOM typings lack. */
interface Control {
  torch?: boolean;
  pointsOfInterest?: { x: number; y: number }[];
}

export async function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1440 } },
  });
}

export function cameraProblem(error: unknown): CameraProblem {
  if (!window.isSecureContext) return 'insecure';
  const name = error instanceof DOMException ? error.name : '';
  if (name === 'NotAllowedError' || name === 'SecurityError') return 'denied';
  return name === 'NotFoundError' ? 'absent' : 'failed';
}

export function hasTorch(track: MediaStreamTrack): boolean {
  return Boolean((track.getCapabilities?.() as Control | undefined)?.torch);
}

/** A camera that refuses a control goes on working without it. */
export function applyControl(track: MediaStreamTrack, control: Control): void {
  track.applyConstraints({ advanced: [control as MediaTrackConstraintSet] }).catch(() => {});
}

function shownPart(video: HTMLVideoElement, region: ViewRegion): PixelRect {
  return frameCrop(
    { width: video.videoWidth, height: video.videoHeight },
    { width: video.clientWidth, height: video.clientHeight },
    region,
  );
}

export async function takeStill(video: HTMLVideoElement): Promise<Pixels> {
  const { x, y, width, height } = shownPart(video, WHOLE_VIEW);
  return bitmapPixels(await createImageBitmap(video, x, y, width, height));
}

/** Hands over each new video frame that arrives after the rest, until stopped. */
export function pumpFrames(
  video: HTMLVideoElement,
  currentRequest: () => FrameRequest | undefined,
): () => void {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  let dueAt = 0;

  const take = async (request: FrameRequest): Promise<void> => {
    const { x, y, width, height } = shownPart(video, request.region);
    const scale = Math.min(1, request.maxSide / Math.max(width, height));
    canvas.width = Math.ceil(width * scale);
    canvas.height = Math.ceil(height * scale);
    context.drawImage(video, x, y, width, height, 0, 0, canvas.width, canvas.height);
    const { data } = context.getImageData(0, 0, canvas.width, canvas.height);
    await request.onFrame(luminanceFromRgba(data, canvas.width, canvas.height));
  };

  const onVideoFrame = (): void => {
    handle = video.requestVideoFrameCallback(onVideoFrame);
    const request = currentRequest();
    if (!request || performance.now() < dueAt || !video.clientWidth || !video.clientHeight) return;
    dueAt = Infinity;
    void take(request).finally(() => (dueAt = performance.now() + request.restMs));
  };
  let handle = video.requestVideoFrameCallback(onVideoFrame);
  return () => video.cancelVideoFrameCallback(handle);
}
