import type { Pixels } from '@bookbox/imaging';
import { type Face, PHOTO_SIDES } from '@bookbox/schemas';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../../api/http';
import { jpegDataUri } from '../../../api/photos/images';
import { encodeJpeg } from '../../../platform/photos/pictures';
import { pixelWork } from '../../../platform/photos/pixelWork';
import { afterPaint } from '../../../state/afterPaint';
import { savePhoto } from '../photoEdits';
import { asFractions, boundsOf, type Framing, guideCorners, sourceCorners } from './framing';

const PREVIEW_SIDE = 1000;

/** A picture that waits to be cropped. */
export interface Shot {
  picture: Pixels;
  previewUri: string;
  /** False when no edges were found, and the guide's frame is offered. */
  found: boolean;
  framing: Framing;
}

export interface ShotState {
  shot: Shot | null;
  busy: boolean;
  /** Why the last picture was not read or not saved. */
  failure: string | null;
  start(source: () => Promise<Pixels | null>): void;
  reframe(framing: Framing): void;
  discard(): void;
  save(onSaved: () => void): void;
}

export function useShot(copyId: string, face: Face): ShotState {
  const { t } = useTranslation('photos');
  const [shot, setShot] = useState<Shot | null>(null);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const isWorking = useRef(false);

  async function attempt(
    explain: (error: unknown) => string,
    work: () => Promise<void>,
  ): Promise<void> {
    if (isWorking.current) return;
    isWorking.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await work();
    } catch (error) {
      setFailure(explain(error));
    }
    isWorking.current = false;
    setBusy(false);
  }

  return {
    shot,
    busy,
    failure,
    reframe: (framing) => setShot((current) => current && { ...current, framing }),
    discard: () => setShot(null),
    start: (source) =>
      void attempt(
        () => t('errors.notRead'),
        async () => {
          const picture = await source();
          if (!picture) return;
          const [found, preview] = await Promise.all([
            pixelWork.findCorners(picture),
            encodeJpeg(picture, PREVIEW_SIDE),
          ]);
          const corners = found ? asFractions(found, picture) : guideCorners(face, picture);
          const framing = { corners, turns: 0 };
          setShot({ picture, previewUri: jpegDataUri(preview), found: found !== null, framing });
        },
      ),
    save: (onSaved) =>
      void attempt(
        (error) => t('errors.notSaved', { reason: errorMessage(error) }),
        async () => {
          if (!shot) return;
          // Handing over the pixels would hold up the busy look.
          await new Promise<void>(afterPaint);
          const corners = sourceCorners(shot.framing, shot.picture);
          const image = await pixelWork.straighten(shot.picture, corners, PHOTO_SIDES.full);
          if (!(await savePhoto({ copyId, face }, image, boundsOf(corners)))) return;
          setShot(null);
          onSaved();
        },
      ),
  };
}
