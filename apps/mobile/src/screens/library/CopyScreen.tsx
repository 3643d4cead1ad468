import type { Fields } from '@bookbox/schemas';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges, useRecord } from '../../api/records';
import { Action, IconAction } from '../../components/Action';
import { GonePage } from '../../components/GonePage';
import { Notice } from '../../components/Notice';
import { ScreenPage } from '../../components/ScreenPage';
import { Part } from '../../components/Part';
import { importedLabel } from '../../features/library/bookLabels';
import { CopyBadges } from '../../features/library/copy/CopyBadges';
import { CopyRest } from '../../features/library/copy/CopyRest';
import { CopySummary } from '../../features/library/copy/CopySummary';
import { ShelfPicker } from '../../features/library/ShelfPicker';
import { CopyPhotos } from '../../features/photos/copy/CopyPhotos';
import { useAfterPaint } from '../../state/afterPaint';

export function CopyScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { id } = route.params;
  const copy = useRecord('copies', id);
  const edition = useRecord('editions', copy?.editionId);
  const book = useMemo(() => copy && edition && { copy, edition }, [copy, edition]);
  const trailing = useAfterPaint(book);
  const save = useCallback(
    (fields: Partial<Fields<'copies'>>) =>
      void saveChanges([{ op: 'put', kind: 'copies', id, fields }]),
    [id],
  );
  const shelve = useCallback((shelfIds: string[]) => save({ shelfIds }), [save]);
  if (!copy || !edition || !book) return <GonePage title={t('copy.title')} />;

  // A tapped control is painted first, and what describes the copy follows.
  const described = trailing?.copy.id === id ? trailing : book;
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
      <CopySummary book={described} />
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
        <ShelfPicker value={copy.shelfIds} onChange={shelve} />
      </Part>
      <CopyRest book={described} />
    </ScreenPage>
  );
}
