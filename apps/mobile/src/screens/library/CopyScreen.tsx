import type { Fields } from '@bookbox/schemas';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges, useRecord } from '../../api/records';
import { Action, IconAction } from '../../components/Action';
import { TickBox } from '../../components/fields/TickBox';
import { GonePage } from '../../components/GonePage';
import { EntryRow } from '../../components/EntryRow';
import { Notice } from '../../components/Notice';
import { ScreenPage } from '../../components/ScreenPage';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { OfferEdition } from '../../features/catalog/OfferEdition';
import { importedLabel } from '../../features/library/bookLabels';
import { CopyBadges } from '../../features/library/copy/CopyBadges';
import { CopyFacts } from '../../features/library/copy/CopyFacts';
import { CopySummary } from '../../features/library/copy/CopySummary';
import { DeleteCopy } from '../../features/library/copy/DeleteCopy';
import { OtherCopies } from '../../features/library/copy/OtherCopies';
import { ShelfPicker } from '../../features/library/ShelfPicker';
import { CopyPhotos } from '../../features/photos/copy/CopyPhotos';

export function CopyScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { id } = route.params;
  const copy = useRecord('copies', id);
  const edition = useRecord('editions', copy?.editionId);
  if (!copy || !edition) return <GonePage title={t('copy.title')} />;

  const book = { copy, edition };
  const save = (fields: Partial<Fields<'copies'>>): void =>
    void saveChanges([{ op: 'put', kind: 'copies', id, fields }]);
  return (
    <ScreenPage
      title={t('copy.title')}
      actions={
        <IconAction
          icon={Pencil}
          label={t('copy.edit')}
          onPress={() => navigation.navigate('CopyForm', { id })}
        />
      }
    >
      <CopySummary book={book}>
        <TickBox label={t('read')} value={copy.read} onChange={(read) => save({ read })} />
      </CopySummary>
      {!edition.title && <Notice text={t('copy.waiting')} />}
      <Part title={t('badges.title')}>
        <CopyBadges key={id} copy={copy} />
      </Part>
      {!copy.owned && (
        <Notice title={importedLabel(copy.imported?.status, t)} text={t('imported.claimHint')}>
          <Action label={t('imported.claim')} onPress={() => save({ owned: true })} />
        </Notice>
      )}
      <CopyPhotos copyId={id} />
      <Part title={t('shelves.title')}>
        <ShelfPicker value={copy.shelfIds} onChange={(shelfIds) => save({ shelfIds })} />
      </Part>
      <CopyFacts book={book} />
      <OtherCopies book={book} />
      <Panel flush>
        <EntryRow
          icon={CopyPlus}
          title={t('copy.another')}
          onPress={() => navigation.navigate('CopyForm', { editionId: edition.id })}
        />
        <OfferEdition edition={edition} />
        <DeleteCopy book={book} />
      </Panel>
    </ScreenPage>
  );
}
