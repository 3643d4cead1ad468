import { localDate, saleFormSchema } from '@bookbox/rules';
import { type SaleEvent, saleEventSchema, zoneNames } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useRecord } from '../../api/records';
import { FormChoice, FormDate, FormSelect, FormText } from '../../components/fields/formFields';
import { GonePage } from '../../components/GonePage';
import { FormLink } from '../../features/catalog/LinkFields';
import { ProposalPage } from '../../features/catalog/ProposalPage';
import { timeLabel, zoneLabel } from '../../locales/dates';
import { readClock } from '../../state/clock';

const ZONES = zoneNames().map((value) => ({ value, label: zoneLabel(value) }));
const KINDS = saleEventSchema.shape.kind.options;
const TIME_INPUT = { placeholder: '17:30', keyboardType: 'numbers-and-punctuation' } as const;

function toInput(sale: SaleEvent | undefined, zone: string): z.input<typeof saleFormSchema> {
  const date = (instant?: string | null) => (instant ? localDate(Date.parse(instant), zone) : null);
  const time = (instant?: string | null) => (instant ? timeLabel(Date.parse(instant), zone) : '');
  return {
    name: sale?.name ?? '',
    kind: sale?.kind ?? 'drop',
    url: sale?.url ?? '',
    zone,
    startsAt: date(sale?.startsAt),
    startTime: time(sale?.startsAt),
    endsAt: date(sale?.endsAt),
    endTime: time(sale?.endsAt),
  };
}

export function SaleFormScreen({
  route,
}: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  const { t } = useTranslation('community');
  const corrects = route.params?.id;
  const listed = useRecord('saleEvents', corrects);
  const form = useForm({
    resolver: zodResolver(saleFormSchema),
    defaultValues: toInput(listed, readClock().zone),
  });
  if (corrects && !listed) return <GonePage title={t('sales.correct')} />;

  return (
    <ProposalPage
      form={form}
      title={t(listed ? 'sales.correct' : 'sales.propose')}
      toDraft={(sale) => ({ change: { type: 'sale', corrects, sale } })}
      removal={
        listed && { type: 'removal', kind: 'saleEvents', corrects: listed.id, name: listed.name }
      }
    >
      <FormText name="name" label={t('sales.fields.name')} />
      <FormChoice
        name="kind"
        label={t('sales.fields.kind')}
        choices={KINDS.map((value) => ({ value, label: t(`sales.kinds.${value}`) }))}
      />
      <FormLink name="url" label={t('sales.fields.url')} />
      <FormSelect
        name="zone"
        label={t('sales.fields.zone')}
        hint={t('sales.fields.zoneHint')}
        choices={ZONES}
      />
      <FormDate name="startsAt" label={t('sales.fields.startDate')} />
      <FormText name="startTime" label={t('sales.fields.startTime')} {...TIME_INPUT} />
      <FormDate name="endsAt" optional label={t('sales.fields.endDate')} />
      <FormText name="endTime" label={t('sales.fields.endTime')} {...TIME_INPUT} />
    </ProposalPage>
  );
}
