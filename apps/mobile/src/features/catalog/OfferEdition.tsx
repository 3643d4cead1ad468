import type { Edition } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import BookUp from 'lucide-react-native/icons/book-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/EntryRow';

/** The catalog finds editions by ISBN, so one without it cannot be offered. */
export function OfferEdition({ edition }: { edition: Edition }): ReactElement | null {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  if (!edition.isbn) return null;
  return (
    <EntryRow
      icon={BookUp}
      title={t('propose.edition')}
      onPress={() => navigation.navigate('EditionOffer', { editionId: edition.id })}
    />
  );
}
