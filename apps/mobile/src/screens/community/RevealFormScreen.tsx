import { revealFormSchema, revealMonths } from '@bookbox/rules';
import { revealSchema } from '@bookbox/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../api/records';
import { FormChoice, FormSelect, FormText, FormTick } from '../../components/fields/formFields';
import { GonePage } from '../../components/GonePage';
import { SourceField } from '../../features/catalog/LinkFields';
import { ProposalPage } from '../../features/catalog/ProposalPage';
import { useCatalogChoices } from '../../features/catalog/useCatalogBoxes';
import { monthLabel } from '../../locales/dates';
import { useClock } from '../../state/clock';

const { kind, label } = revealSchema.shape;
const BLANK = {
  boxId: '',
  month: '',
  kind: 'book',
  label: 'leak',
  title: '',
  spoiler: true,
} as const;

export function RevealFormScreen({
  route,
}: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  const { t } = useTranslation('community');
  const corrects = route.params?.id;
  const listed = useRecord('reveals', corrects);
  const boxes = useCatalogChoices();
  const months = revealMonths(useClock());
  const start = listed ?? { ...BLANK, author: '', edges: '', endpapers: '', artists: [] };
  const form = useForm({
    resolver: zodResolver(revealFormSchema),
    defaultValues: { ...start, artists: start.artists.join(', '), source: '' },
  });
  if (corrects && !listed) return <GonePage title={t('reveals.correct')} />;

  return (
    <ProposalPage
      form={form}
      title={t(listed ? 'reveals.correct' : 'reveals.propose')}
      toDraft={({ source, ...reveal }) => ({
        change: { type: 'reveal', corrects, reveal },
        source,
      })}
      removal={
        listed && { type: 'removal', kind: 'reveals', corrects: listed.id, name: listed.title }
      }
    >
      <FormSelect name="boxId" label={t('reveals.fields.box')} choices={boxes} />
      <FormSelect
        name="month"
        label={t('reveals.fields.month')}
        choices={months.map((value) => ({ value, label: monthLabel(value) }))}
      />
      <FormChoice
        name="kind"
        label={t('reveals.fields.kind')}
        choices={kind.options.map((value) => ({ value, label: t(`reveals.kinds.${value}`) }))}
      />
      <FormChoice
        name="label"
        label={t('reveals.fields.label')}
        choices={label.options.map((value) => ({ value, label: t(`reveals.labels.${value}`) }))}
      />
      {(['title', 'author', 'edges', 'endpapers'] as const).map((name) => (
        <FormText key={name} name={name} label={t(`reveals.fields.${name}`)} />
      ))}
      <FormText
        name="artists"
        label={t('reveals.fields.artists')}
        hint={t('reveals.fields.artistsHint')}
      />
      <FormTick
        name="spoiler"
        label={t('reveals.fields.spoiler')}
        hint={t('reveals.fields.spoilerHint')}
      />
      <SourceField />
    </ProposalPage>
  );
}
