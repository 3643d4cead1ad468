import { CADENCES } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormText } from '../../components/fields/formFields';
import { PolicyFields } from '../policy/PolicyFields';
import { SourceField } from './LinkFields';

export function TermsFields({ expanded }: { expanded?: boolean }): ReactElement {
  const { t } = useTranslation(['catalog', 'policy']);
  const cadences = CADENCES.map((value) => ({ value, label: t(`policy:cadence.${value}`) }));
  return (
    <>
      <FormChoice<string | null>
        name="cadence"
        label={t('fields.cadence')}
        choices={[...cadences, { value: null, label: t('policy:field.unknown') }]}
      />
      <FormText
        name="billingDay"
        label={t('fields.billingDay')}
        hint={t('fields.billingDayHint')}
        inputMode="numeric"
      />
      <PolicyFields expanded={expanded} />
      <FormText name="note" label={t('fields.note')} multiline />
      <SourceField />
    </>
  );
}
