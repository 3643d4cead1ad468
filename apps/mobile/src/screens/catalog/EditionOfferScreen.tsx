import { editionOfferSchema } from '@bookbox/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../api/records';
import { FormSelect, FormText } from '../../components/fields/formFields';
import { Txt } from '../../components/Txt';
import { ProposalPage } from '../../features/catalog/ProposalPage';
import { useCatalogChoices } from '../../features/catalog/useCatalogBoxes';

export function EditionOfferScreen({
  route,
}: StaticScreenProps<{ editionId?: string } | undefined>): ReactElement {
  const { t } = useTranslation('catalog');
  const own = useRecord('editions', route.params?.editionId);
  const boxes = useCatalogChoices();
  // A private box's id and name stay private.
  const box = useRecord('boxes', own?.boxId);
  const form = useForm({
    resolver: zodResolver(editionOfferSchema),
    defaultValues: {
      isbn: own?.isbn ?? '',
      title: own?.title ?? '',
      author: own?.author ?? '',
      edition: '',
      boxId: box?.id ?? null,
    },
  });
  return (
    <ProposalPage
      form={form}
      title={t('propose.edition')}
      toDraft={(edition) => ({ change: { type: 'edition', edition } })}
    >
      <Txt ink="faint">{t('propose.editionHint')}</Txt>
      <FormText
        name="isbn"
        label={t('fields.isbn')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText name="title" label={t('fields.title')} />
      <FormText name="author" label={t('fields.author')} />
      <FormText name="edition" label={t('fields.edition')} hint={t('fields.editionHint')} />
      <FormSelect
        name="boxId"
        label={t('fields.box')}
        choices={[{ value: null, label: t('fields.noBox') }, ...boxes]}
      />
    </ProposalPage>
  );
}
