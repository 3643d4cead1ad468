import { checkImportSize, ImportRefusal, type ImportTable, readImportTable } from '@bookbox/rules';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { pickFile } from '../../platform/pickFile';

export interface ImportFile {
  name: string;
  table: ImportTable;
}

async function chooseFile(): Promise<ImportFile | null> {
  const file = await pickFile();
  if (!file) return null;
  checkImportSize(file.size);
  return { name: file.name, table: readImportTable(await file.read()) };
}

export function refusalText(error: unknown): string {
  return error instanceof ImportRefusal ? error.message : t('importing:unreadable');
}

/** Picks and reads a file. It needs no network. */
export function useImportFile(): UseMutationResult<ImportFile | null, Error, void> {
  return useMutation({ mutationFn: chooseFile, networkMode: 'always', retry: false, gcTime: 0 });
}
