import { type ReactElement, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDate, FormText } from '../../components/fields/formFields';
import { SelectBox } from '../../components/fields/SelectBox';
import { useCatalogChoices } from '../catalog/useCatalogBoxes';
import { AdmissionFields } from './AdmissionFields';

export function WaitlistFields({ admitted }: { admitted: boolean }): ReactElement {
  const { t } = useTranslation('community');
  const { getValues, setValue } = useFormContext();
  const { errors } = useFormState({ name: 'name' });
  const boxId = useWatch({ name: 'boxId' }) as string | null;
  const boxes = useCatalogChoices();
  const [unlisted, setUnlisted] = useState(boxId === null && getValues('name') !== '');

  function pick(id: string | null): void {
    const name = boxes.find(({ value }) => value === id)?.label ?? '';
    setUnlisted(id === null);
    setValue('boxId', id, { shouldDirty: true });
    setValue('name', name, { shouldDirty: true, shouldValidate: id !== null });
  }
  return (
    <>
      <SelectBox
        label={t('waitlists.fields.box')}
        choices={[{ value: null, label: t('waitlists.fields.unlisted') }, ...boxes]}
        value={unlisted ? null : (boxId ?? undefined)}
        error={errors.name && !unlisted ? t('waitlists.fields.pickBox') : undefined}
        onChange={pick}
      />
      {unlisted && <FormText name="name" label={t('waitlists.fields.name')} />}
      <FormDate name="joinedAt" label={t('waitlists.fields.joinedAt')} />
      <FormText name="position" label={t('waitlists.fields.position')} inputMode="numeric" />
      {admitted && <AdmissionFields clearable canShare={boxId !== null} />}
    </>
  );
}
