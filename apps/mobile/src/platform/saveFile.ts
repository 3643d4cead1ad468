import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { TextFile } from './saveFile.types';

/** Opens the system's save dialog. Resolves false if the user cancels, and rejects if it fails. */
export async function saveFile({ name, type, text }: TextFile): Promise<boolean> {
  // The dialog takes a file, and on iOS that file's name.
  const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
  await BlobUtil.fs.writeFile(path, text, 'utf8');
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [`file://${path.split('/').map(encodeURIComponent).join('/')}`],
      fileName: name,
      mimeType: type,
      copy: true,
    });
    if (error) throw new Error(error);
    return true;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return false;
    throw error;
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}
