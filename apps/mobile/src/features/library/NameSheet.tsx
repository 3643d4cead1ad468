import { namedFormSchema } from '@bookbox/rules';
import type { Series, Shelf } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newId, saveChanges, useRecords } from '../../api/records';
import { Action } from '../../components/Action';
import { FormText } from '../../components/fields/formFields';
import { Sheet } from '../../components/Sheet';

interface Props extends PropsWithChildren {
  kind: 'shelves' | 'series';
  /** Absent for a new shelf. */
  record?: Shelf & Partial<Series>;
  onSaved?(id: string): void;
  onClose(): void;
}

/** Names a shelf, or names a series and gives its total. */
export function NameSheet({ kind, record, onSaved, onClose, children }: Props): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const [id] = useState(() => record?.id ?? newId());
  const form = useForm({
    resolver: zodResolver(namedFormSchema(useRecords(kind).filter((other) => other.id !== id))),
    defaultValues: { name: record?.name ?? '', total: String(record?.total ?? '') },
  });
  const submit = form.handleSubmit(async ({ name, total }) => {
    const saved = await saveChanges([
      kind === 'series'
        ? { op: 'put', kind, id, fields: { name, total } }
        : { op: 'put', kind, id, fields: { name } },
    ]);
    if (!saved) return;
    onSaved?.(id);
    onClose();
  });
  const save = (): void => void submit();
  return (
    <Sheet
      title={record ? t('shelves.edit', { name: record.name }) : t('shelves.new')}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormText
          name="name"
          label={t(`${kind}.name`)}
          autoFocus={!record}
          onSubmitEditing={save}
        />
        {kind === 'series' && (
          <FormText
            name="total"
            label={t('series.total')}
            hint={t('series.totalHint')}
            inputMode="numeric"
            onSubmitEditing={save}
          />
        )}
      </FormProvider>
      <Action
        kind="main"
        label={t('common:save')}
        busy={form.formState.isSubmitting}
        onPress={save}
      />
      {children}
    </Sheet>
  );
}
