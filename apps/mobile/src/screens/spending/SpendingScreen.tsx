import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../api/records';
import { Action } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { SpendingReport } from '../../features/spending/SpendingReport';
import { useLedger } from '../../features/spending/useLedger';

export function SpendingScreen(): ReactElement {
  const { t } = useTranslation('spending');
  const navigation = useNavigation();
  const { currency } = useSettings();
  const ledger = useLedger();
  return (
    <ScreenPage
      tab
      title={t('title')}
      caption={currency ? t('caption', { currency }) : undefined}
      actions={<Action label={t('preorders')} onPress={() => navigation.navigate('Preorders')} />}
    >
      {ledger.size > 0 ? (
        <SpendingReport ledger={ledger} />
      ) : (
        <Blank
          icon={Wallet}
          title={t('empty.title')}
          body={t('empty.body')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('AddSubscription'),
          }}
        />
      )}
    </ScreenPage>
  );
}
