import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Blank } from './Blank';
import { ScreenPage } from './ScreenPage';

/** Stands in for a screen that failed while it was drawn. */
export function BrokenPage({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const retry = { label: t('retry'), onPress: () => resetErrorBoundary() };
  return (
    <ScreenPage title={t('appName')} tab={!useNavigation().canGoBack()}>
      <Blank
        icon={TriangleAlert}
        tone="danger"
        title={t('broken.title')}
        body={t('broken.body')}
        action={retry}
      />
    </ScreenPage>
  );
}
