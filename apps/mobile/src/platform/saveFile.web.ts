import type { TextFile } from './saveFile.types';

// Some browsers read the blob only after the user has chosen where to save it.
const KEPT_MS = 60_000;

/** Downloads the file. */
export async function saveFile({ name, type, text }: TextFile): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
  return true;
}
