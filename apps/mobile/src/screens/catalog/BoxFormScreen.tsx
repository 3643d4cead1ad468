import { findNamesake, optionalLinkSchema } from '@bookbox/rules';
import { boxDetailsSchema } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { readRecords, useRecord } from '../../api/records';
import { FormText, FormTick } from '../../components/fields/formFields';
import { GonePage } from '../../components/GonePage';
import { FormLink } from '../../features/catalog/LinkFields';
import { ProposalPage } from '../../features/catalog/ProposalPage';
import type { Draft } from '../../features/catalog/propose';
import { TermsFields } from '../../features/catalog/TermsFields';
import { termsFormSchema, termsToForm } from '../../features/catalog/termsForm';

const formSchema = termsFormSchema.extend({
  ...boxDetailsSchema.shape,
  siteUrl: optionalLinkSchema,
  source: optionalLinkSchema,
});

export function BoxFormScreen({
  route,
}: StaticScreenProps<{ id?: string; name?: string } | undefined>): ReactElement {
  const { t } = useTranslation('catalog');
  const corrects = route.params?.id;
  const listed = useRecord('boxes', corrects);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...termsToForm(),
      name: listed?.name ?? route.params?.name ?? '',
      siteUrl: listed?.siteUrl ?? '',
      waitlistOnly: listed?.waitlistOnly ?? false,
      source: '',
    },
  });
  if (corrects && !listed) return <GonePage title={t('propose.correctBox')} />;

  function toDraft({
    name,
    siteUrl,
    waitlistOnly,
    source,
    ...terms
  }: z.output<typeof formSchema>): Draft | null {
    const twin = findNamesake(readRecords('boxes'), name, corrects);
    if (twin) {
      form.setError(
        'name',
        { message: t('propose.listed', { name: twin.name }) },
        { shouldFocus: true },
      );
      return null;
    }
    const box = { name, siteUrl, waitlistOnly };
    return { change: { type: 'box', box, ...(corrects ? { corrects } : { terms }) }, source };
  }
  return (
    <ProposalPage
      form={form}
      title={t(listed ? 'propose.correctBox' : 'propose.box')}
      toDraft={toDraft}
    >
      <FormText name="name" label={t('fields.name')} />
      <FormLink name="siteUrl" label={t('fields.siteUrl')} />
      <FormTick name="waitlistOnly" label={t('waitlistOnly')} />
      {!listed && <TermsFields />}
    </ProposalPage>
  );
}
