import type { PixelRect, Pixels } from '@bookbox/imaging';
import { transfer } from 'comlink';
import { pixelWorker } from '../photos/pixelWork.web';
import type { Picture } from '../photos/pixelWorker.web';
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

/**
 * The present picture, to be moved to the worker. A VideoFrame leaves even its colour conversion
 * to the worker, but some browsers have none, or give it without the camera's turn.
 */
async function grab(video: HTMLVideoElement): Promise<Picture> {
  const frame = 'VideoFrame' in window ? new VideoFrame(video) : undefined;
  if (frame?.displayWidth === video.videoWidth) return transfer(frame, [frame]);
  frame?.close();
  const bitmap = await createImageBitmap(video);
  return transfer(bitmap, [bitmap]);
}

export async function takeStill(video: HTMLVideoElement): Promise<Pixels> {
  const part = shownPart(video, WHOLE_VIEW);
  return pixelWorker().pixelsOf(await grab(video), part);
}

/** Hands over each new video frame that arrives after the rest, until stopped. */
export function pumpFrames(
  video: HTMLVideoElement,
  currentRequest: () => FrameRequest | undefined,
): () => void {
  let dueAt = 0;
  let isStopped = false;

  const take = async ({ region, maxSide }: FrameRequest): Promise<void> => {
    const part = shownPart(video, region);
    // A video that is starting or stopping can announce a frame and have none to give.
    const picture = await grab(video).catch(() => null);
    if (!picture) return;
    const image = await pixelWorker().luminanceOf(picture, part, maxSide);
    if (!isStopped) await currentRequest()?.onFrame(image);
  };

  const onVideoFrame = (): void => {
    handle = video.requestVideoFrameCallback(onVideoFrame);
    const request = currentRequest();
    if (!request || performance.now() < dueAt || !video.clientWidth || !video.clientHeight) return;
    dueAt = Infinity;
    void take(request).finally(() => (dueAt = performance.now() + request.restMs));
  };
  let handle = video.requestVideoFrameCallback(onVideoFrame);
  return () => {
    isStopped = true;
    video.cancelVideoFrameCallback(handle);
  };
}
