import { PHOTO_SIZES, type PhotoSize } from '@bookbox/schemas';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { t } from 'i18next';
import { useEffect } from 'react';
import { photoFiles } from '../../platform/photos/files';
import type { PhotoFiles } from '../../platform/photos/types';
import { http } from '../http';
import { queryClient } from '../queryClient';
import { useSession } from '../session';

/** One of the user's own photo records, or another reader's photo, which has no id. */
export interface PhotoSource {
  id?: string;
  storageKey: string | null;
}

const BORROWED = 'borrowed';

/** The app never changes a record's image, since a retake is a new record. */
export function fileName({ id, storageKey }: PhotoSource, size: PhotoSize): string {
  return `${id ? `own-${id}` : `${BORROWED}-${storageKey}`}.${size}.jpg`;
}

export function fileNames(photo: PhotoSource): string[] {
  return PHOTO_SIZES.map((size) => fileName(photo, size));
}

export function isBorrowed(name: string): boolean {
  return name.startsWith(BORROWED);
}

export function accountFiles(): PhotoFiles {
  const { accountId } = useSession.getState();
  if (!accountId) throw new Error(t('photos:errors.signedOut'));
  return photoFiles(accountId);
}

export function jpegDataUri(bytes: ArrayBuffer): string {
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}`;
}

/** Fetches a photo that this device lacks, and keeps it for when there is no network. */
async function download(
  files: PhotoFiles,
  photo: PhotoSource,
  size: PhotoSize,
): Promise<ArrayBuffer> {
  if (!photo.storageKey) throw new Error(t('photos:errors.onOtherDevice'));
  const { accountId } = useSession.getState();
  const { data } = await http.get<ArrayBuffer>(`/photo-files/${photo.storageKey}`, {
    params: { size },
    responseType: 'arraybuffer',
  });
  if (useSession.getState().accountId === accountId) await files.write(fileName(photo, size), data);
  return data;
}

async function loadUri(photo: PhotoSource, size: PhotoSize, inline: boolean): Promise<string> {
  const files = accountFiles();
  const name = fileName(photo, size);
  if (inline) return jpegDataUri((await files.read(name)) ?? (await download(files, photo, size)));
  const uri = await files.uriOf(name);
  if (uri) return uri;
  const bytes = await download(files, photo, size);
  return (await files.uriOf(name)) ?? jpegDataUri(bytes);
}

export interface PhotoImage {
  /** Undefined while it loads, when it has failed, and without a photo. */
  uri: string | undefined;
  failed: boolean;
}

/** `inline` gives a data URI, for a web view, which cannot read the app's files. */
export function usePhotoImage(
  photo: PhotoSource | undefined,
  size: PhotoSize,
  { inline = false } = {},
): PhotoImage {
  const { data, isError, refetch } = useQuery(
    {
      queryKey: ['photoImage', photo && fileName(photo, size), inline],
      queryFn: () => loadUri(photo!, size, inline),
      enabled: photo !== undefined,
      staleTime: Infinity,
      gcTime: inline ? 0 : 5 * 60_000,
      meta: { unsaved: true },
    },
    queryClient,
  );

  // Another device's photo can be fetched from the moment that it has been uploaded.
  const storageKey = photo?.storageKey;
  const isMissing = data === undefined;
  useEffect(() => {
    if (storageKey && isMissing) void refetch({ cancelRefetch: false });
  }, [storageKey, isMissing, refetch]);
  return { uri: data, failed: isError };
}
