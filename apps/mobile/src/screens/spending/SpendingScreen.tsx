import { buildLedger } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../api/records';
import { Action } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { usePreorders } from '../../features/preorders/usePreorders';
import { useBoxes } from '../../features/skips/useBoxes';
import { SpendingReport } from '../../features/spending/SpendingReport';

export function SpendingScreen(): ReactElement {
  const { t } = useTranslation('spending');
  const navigation = useNavigation();
  const { currency } = useSettings();
  const [boxes, preorders] = [useBoxes(), usePreorders()];
  const ledger = useMemo(() => buildLedger(boxes, preorders), [boxes, preorders]);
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
