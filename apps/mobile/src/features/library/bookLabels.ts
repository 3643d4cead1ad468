import type { Edition } from '@bookbox/schemas';
import type { TFunction } from 'i18next';

/** A scanned book goes by its ISBN until its title is known. */
export function titleLabel({ title, isbn }: Edition, t: TFunction<'library'>): string {
  return title || t('untitled', { isbn: isbn ?? '' });
}

export function importedLabel(status: string | undefined, t: TFunction<'library'>): string {
  return status ? t('imported.fromList', { status }) : t('imported.plain');
}
