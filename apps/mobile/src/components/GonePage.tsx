import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from './Blank';
import { ScreenPage } from './ScreenPage';

/** Stands in for a screen whose record does not exist. */
export function GonePage({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenPage title={title}>
      <Blank icon={SearchX} tone="neutral" title={t('gone.title')} body={t('gone.body')} />
    </ScreenPage>
  );
}
