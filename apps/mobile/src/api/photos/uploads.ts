import { type Photo, uploadReplySchema } from '@bookbox/schemas';
import { QueryObserver } from '@tanstack/react-query';
import { create } from 'zustand';
import type { PhotoFiles } from '../../platform/photos/types';
import { isFinalRefusal, isUnreachable } from '../engine/failures';
import { errorMessage, http } from '../http';
import { queryClient } from '../queryClient';
import { readRecordMap, readRecords, saveChanges } from '../records';
import { backoff } from '../replica';
import { accountFiles, fileName } from './images';

const QUERY_KEY = ['photoUploads'];
const UPLOAD_TIMEOUT_MS = 120_000;

/** Why the server refused each photo, by its id. It stays on the device, and is sent again later. */
export const useUploadRefusals = create<Record<string, string>>(() => ({}));

async function upload(files: PhotoFiles, photo: Photo, signal: AbortSignal): Promise<void> {
  const bytes = await files.read(fileName(photo, 'full'));
  // Without the file, the photo is another device's to send.
  if (!bytes) return;
  const headers = { 'Content-Type': 'image/jpeg', 'Idempotency-Key': photo.id };
  const { data } = await http.post('/photos', bytes, {
    headers,
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
  });
  if (!readRecordMap('photos').has(photo.id)) return;
  await saveChanges([
    { op: 'put', kind: 'photos', id: photo.id, fields: uploadReplySchema.parse(data) },
  ]);
}

/** The records without a storageKey are the queue, so it outlasts a restart by itself. */
async function uploadWaiting(signal: AbortSignal): Promise<boolean> {
  const files = accountFiles();
  const tried = new Set<string>();
  // Refusals are read anew each time, so that Try again holds while another photo is being sent.
  const isWaiting = ({ id, storageKey }: Photo) =>
    !storageKey && !tried.has(id) && !(id in useUploadRefusals.getState());
  const next = () => readRecords('photos').find(isWaiting);
  let isDone = true;
  for (let photo = next(); photo && !signal.aborted; photo = next()) {
    tried.add(photo.id);
    try {
      await upload(files, photo, signal);
    } catch (error) {
      if (isUnreachable(error)) return false;
      if (isFinalRefusal(error)) {
        tried.delete(photo.id);
        useUploadRefusals.setState({ [photo.id]: errorMessage(error) });
      } else isDone = false;
    }
  }
  return isDone;
}

export function sendWaitingPhotos(): void {
  void queryClient.refetchQueries({ queryKey: QUERY_KEY }, { cancelRefetch: false });
}

export function sendRefusedPhotos(): void {
  useUploadRefusals.setState({}, true);
  sendWaitingPhotos();
}

/** Uploads now, on foreground, on reconnecting and after each failure, until stopped. */
export function scheduleUploads(): () => void {
  let failures = 0;
  let wait: number | false = false;
  useUploadRefusals.setState({}, true);
  return new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    async queryFn({ signal }) {
      failures = (await uploadWaiting(signal)) ? 0 : failures + 1;
      wait = failures > 0 && backoff(failures);
      return failures;
    },
    refetchInterval: () => wait,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    meta: { unsaved: true },
  }).subscribe(() => {});
}
