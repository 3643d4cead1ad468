import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  return <Page tab title={t('tabs.Dashboard')} />;
}
