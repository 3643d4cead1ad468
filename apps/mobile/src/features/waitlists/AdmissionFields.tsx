import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDate, FormTick } from '../../components/fields/formFields';

interface Props {
  /** Only a catalog box has a median. */
  canShare: boolean;
  /** Clearing the date puts the user back in line. */
  clearable?: boolean;
}

export function AdmissionFields({ canShare, clearable }: Props): ReactElement {
  const { t } = useTranslation('community');
  return (
    <>
      <FormDate name="admittedAt" optional={clearable} label={t('waitlists.fields.admittedAt')} />
      {canShare && (
        <FormTick name="shared" label={t('waitlists.share')} hint={t('waitlists.shareHint')} />
      )}
    </>
  );
}
