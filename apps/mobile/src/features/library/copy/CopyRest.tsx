import type { Book } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../../components/EntryRow';
import { Panel } from '../../../components/Panel';
import { OfferEdition } from '../../catalog/OfferEdition';
import { CopyFacts } from './CopyFacts';
import { DeleteCopy } from './DeleteCopy';
import { OtherCopies } from './OtherCopies';

/** What lies under the controls of a copy's screen. */
export const CopyRest = memo(function CopyRest({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  return (
    <>
      <CopyFacts book={book} />
      <OtherCopies book={book} />
      <Panel flush>
        <EntryRow
          icon={CopyPlus}
          title={t('copy.another')}
          onPress={() => navigation.navigate('CopyForm', { editionId: book.edition.id })}
        />
        <OfferEdition edition={book.edition} />
        <DeleteCopy book={book} />
      </Panel>
    </>
  );
});
