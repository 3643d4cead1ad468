import { optionalLinkSchema, sameTerms } from '@bookbox/rules';
import { planTermsSchema } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readRecordMap, useRecord } from '../../api/records';
import { GonePage } from '../../components/GonePage';
import { ProposalPage } from '../../features/catalog/ProposalPage';
import { TermsFields } from '../../features/catalog/TermsFields';
import { termsFormSchema, termsToForm } from '../../features/catalog/termsForm';
import { showToast } from '../../state/toasts';

const formSchema = termsFormSchema.extend({ source: optionalLinkSchema });

export function PolicyFormScreen({ route }: StaticScreenProps<{ planId: string }>): ReactElement {
  const { t } = useTranslation('catalog');
  const { planId } = route.params;
  // The edit is measured against the plan as the form found it, whatever syncs in meanwhile.
  const [plan] = useState(() => readRecordMap('plans').get(planId));
  const box = useRecord('boxes', plan?.boxId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...termsToForm(plan), source: '' },
  });
  if (!plan) return <GonePage title={t('propose.editPolicy')} />;

  return (
    <ProposalPage
      form={form}
      title={t('propose.editPolicy')}
      caption={`${box?.name} · ${plan.name}`}
      toDraft={({ source, ...after }) => {
        const before = planTermsSchema.parse(plan);
        if (source || !sameTerms(before, after)) {
          return { change: { type: 'policy', planId, before, after }, source };
        }
        showToast({ text: t('propose.unchanged') });
        return null;
      }}
    >
      <TermsFields expanded />
    </ProposalPage>
  );
}
