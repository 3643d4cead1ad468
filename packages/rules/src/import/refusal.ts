export const IMPORT_LIMITS = { rows: 100_000, megabytes: 100 } as const;

/** A file that cannot be imported. The message names the cause and what to do about it. */
export class ImportRefusal extends Error {}

/** Call before reading a file, so that one past the limit is never loaded. */
export function checkImportSize(bytes: number): void {
  if (bytes <= IMPORT_LIMITS.megabytes * 1024 * 1024) return;
  throw new ImportRefusal(
    `This file is over the ${IMPORT_LIMITS.megabytes} MB limit. Split it and import each part.`,
  );
}
