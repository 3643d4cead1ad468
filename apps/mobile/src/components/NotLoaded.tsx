import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from './Blank';

/** Stands in for a screen whose code could not be fetched. */
export function NotLoaded(): ReactElement {
  const { t } = useTranslation();
  return (
    <Blank icon={CloudOff} tone="caution" title={t('notLoaded.title')} body={t('notLoaded.body')} />
  );
}
