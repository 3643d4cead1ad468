import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';

export function TooFewBoxesPage({ feature }: { feature: 'review' | 'compare' }): ReactElement {
  const { t } = useTranslation('membership');
  const navigation = useNavigation();
  return (
    <ScreenPage title={t(`${feature}.title`)}>
      <Blank
        icon={Package}
        title={t(`${feature}.tooFew`)}
        body={t(`${feature}.pitch`)}
        action={{ label: t('addBox'), onPress: () => navigation.navigate('AddSubscription') }}
      />
    </ScreenPage>
  );
}
