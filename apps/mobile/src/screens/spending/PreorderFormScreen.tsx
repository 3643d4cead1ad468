import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../api/records';
import { GonePage } from '../../components/GonePage';
import { PreorderEditor } from '../../features/preorders/PreorderEditor';

export function PreorderFormScreen({
  route,
}: StaticScreenProps<{ id?: string; status?: string } | undefined>): ReactElement {
  const { t } = useTranslation('preorders');
  const { id, status } = route.params ?? {};
  const preorder = useRecord('preorders', id);
  const edition = useRecord('editions', preorder?.editionId);
  const entry = preorder && edition && { preorder, edition };
  if (id && !entry) return <GonePage title={t('form.edit.order')} />;
  return (
    <PreorderEditor key={id} entry={entry} status={status === 'wishlist' ? status : 'ordered'} />
  );
}
