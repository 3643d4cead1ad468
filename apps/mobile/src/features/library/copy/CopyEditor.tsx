import {
  copyFormChanges,
  type CopyFormInput,
  copyFormSchema,
  type CopyFormValues,
  duplicateVerdict,
  parseIsbn,
} from '@bookbox/rules';
import type { Copy, Edition } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveChanges } from '../../../api/records';
import { FormPage } from '../../../components/FormPage';
import { showToast } from '../../../state/toasts';
import { DuplicateWarning } from '../DuplicateWarning';
import { newStamp, readLibrary } from '../libraryRecords';
import { useDuplicates } from '../useBooks';
import { CopyFields } from './CopyFields';
import { useIsbnFill } from './useIsbnFill';

interface Props {
  /** The copy being edited, and the edition that the form starts from. Either may be absent. */
  copy?: Copy;
  edition?: Edition;
  input: CopyFormInput;
}

export function CopyEditor(props: Props): ReactElement {
  const { t } = useTranslation('library');
  // Edits are measured against the records as the form found them, whatever syncs in meanwhile.
  const [{ copy, edition, input }] = useState(props);
  const [ownId, setOwnId] = useState(copy?.id);
  const form = useForm({ resolver: zodResolver(copyFormSchema), defaultValues: input });
  const [title, author, isbn, box] = useWatch({
    control: form.control,
    name: ['title', 'author', 'isbn', 'box'],
  });
  const matches = useDuplicates({ title, author, isbn: parseIsbn(isbn), ...box }, ownId);
  useIsbnFill(form, isbn === input.isbn ? null : parseIsbn(isbn));
  const isRepeat = !copy && duplicateVerdict(matches)?.kind === 'owned';

  async function save(values: CopyFormValues): Promise<boolean> {
    const { copyId, changes } = copyFormChanges(
      values,
      { copy, edition },
      readLibrary(),
      newStamp(),
    );
    setOwnId(copyId);
    const saved = await saveChanges(changes);
    if (saved && !copy) showToast({ text: t('form.added', { title: values.title }) });
    return saved;
  }

  return (
    <FormPage
      form={form}
      title={t(copy ? 'copy.edit' : 'form.add')}
      saveLabel={isRepeat ? t('duplicate.saveAnyway') : undefined}
      onSave={save}
    >
      <CopyFields warning={<DuplicateWarning matches={matches} />} />
    </FormPage>
  );
}
