import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { Txt } from '../../components/Txt';

/** Stands in for Review or Compare while the user is not a member. */
export function UpsellPage({ feature }: { feature: 'review' | 'compare' }): ReactElement {
  const { t } = useTranslation('membership');
  const navigation = useNavigation();
  const name = t(`${feature}.title`);
  return (
    <ScreenPage title={name}>
      <Blank
        icon={Sparkles}
        title={t('upsell.title', { name })}
        body={t(`${feature}.pitch`)}
        action={{ label: t('upsell.action'), onPress: () => navigation.navigate('Membership') }}
      />
      <Txt type="small" ink="faint" centred>
        {t('restIsFree')}
      </Txt>
    </ScreenPage>
  );
}
