import type { CopyFormInput } from '@bookbox/rules';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { lookUpIsbn } from '../../../api/isbn';

/** Fills an empty title and author from a typed ISBN. With no answer, they are typed by hand. */
export function useIsbnFill(
  { getValues, setValue }: Pick<UseFormReturn<CopyFormInput>, 'getValues' | 'setValue'>,
  isbn: string | null,
): void {
  useEffect(() => {
    if (!isbn || getValues('title')) return;
    let isCurrent = true;
    void lookUpIsbn(isbn)
      .catch(() => null)
      .then((match) => {
        if (!match || !isCurrent) return;
        for (const name of ['title', 'author'] as const) {
          if (!getValues(name))
            setValue(name, match[name], { shouldDirty: true, shouldValidate: true });
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [isbn, getValues, setValue]);
}
