import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { PickedFile } from './pickFile.types';

/** Android hands over a content link, so the file is read from a copy of our own. */
async function readDocument(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    const binary = atob(await BlobUtil.fs.readFile(path, 'base64'));
    const bytes = new Uint8Array(binary.length);
    for (let at = 0; at < binary.length; at++) bytes[at] = binary.charCodeAt(at);
    return bytes;
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}

/** Null when the user backs out. Any type is offered, since providers label CSV files many ways. */
export async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick();
    return { name: name ?? '', size: size ?? 0, read: () => readDocument(uri) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
