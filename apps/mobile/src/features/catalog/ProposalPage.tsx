import type { ProposedChange } from '@bookbox/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../components/FormPage';
import { Notice } from '../../components/Notice';
import { type Draft, useIsMaintainer, usePropose } from './propose';
import { RemoveAction } from './RemoveAction';

interface Props<Input extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  caption?: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Null keeps the form open. */
  toDraft(values: Output): Draft | null;
  /** Offered while a maintainer corrects a record. */
  removal?: Extract<ProposedChange, { type: 'removal' }>;
}

/** A form whose result goes to the catalog: at once from a maintainer, otherwise after review. */
export function ProposalPage<Input extends FieldValues, Output>({
  toDraft,
  removal,
  children,
  ...page
}: Props<Input, Output>): ReactElement {
  const { t } = useTranslation('catalog');
  const direct = useIsMaintainer();
  const propose = usePropose();
  const save = async (values: Output): Promise<boolean> => {
    const draft = toDraft(values);
    return draft !== null && propose(draft);
  };
  return (
    <FormPage {...page} saveLabel={t(direct ? 'propose.publish' : 'propose.send')} onSave={save}>
      <Notice text={t(direct ? 'propose.direct' : 'propose.reviewed')} />
      {children}
      {removal && <RemoveAction removal={removal} />}
    </FormPage>
  );
}
