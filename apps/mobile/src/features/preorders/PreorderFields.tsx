import { parseIsbn } from '@bookbox/rules';
import { PREORDER_STATUSES } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormDate, FormText } from '../../components/fields/formFields';
import { DuplicateWarning } from '../library/DuplicateWarning';
import { useDuplicates } from '../library/useBooks';
import { PriceFields } from '../money/PriceFields';
import type { PreorderInput } from './preorderForm';

/** A copy made from this very preorder is no news, so it raises no warning. */
function AlreadyOwned({ editionId }: { editionId: string }): ReactElement {
  const [title, author, isbn] = useWatch<PreorderInput, ['title', 'author', 'isbn']>({
    name: ['title', 'author', 'isbn'],
  });
  const matches = useDuplicates({ title, author, isbn: parseIsbn(isbn) });
  return <DuplicateWarning matches={matches.filter(({ edition }) => edition.id !== editionId)} />;
}

export function PreorderFields({ editionId }: { editionId: string }): ReactElement {
  const { t } = useTranslation('preorders');
  const isWish = useWatch<PreorderInput, 'status'>({ name: 'status' }) === 'wishlist';
  return (
    <>
      <FormChoice
        name="status"
        label={t('form.status')}
        choices={PREORDER_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
      />
      <FormText name="title" label={t('form.title')} autoCapitalize="words" />
      <FormText name="author" label={t('form.author')} autoCapitalize="words" autoCorrect={false} />
      <FormText
        name="isbn"
        label={t('form.isbn')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <AlreadyOwned editionId={editionId} />
      <FormText name="store" label={t('form.store')} autoCapitalize="words" />
      <PriceFields hint={t(isWish ? 'form.wishPriceHint' : 'form.priceHint')} />
      {!isWish && (
        <FormDate name="orderedAt" label={t('form.orderedAt')} hint={t('form.orderedHint')} />
      )}
      <FormDate optional name="expectedAt" label={t('form.expectedAt')} />
    </>
  );
}
