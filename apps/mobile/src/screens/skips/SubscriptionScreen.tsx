import { formatMoney } from '@bookbox/rules';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/Action';
import { GonePage } from '../../components/GonePage';
import { ScreenPage } from '../../components/ScreenPage';
import { Part } from '../../components/Part';
import { PolicySummary } from '../../features/policy/PolicySummary';
import { CycleSheet, type CycleKey } from '../../features/skips/CycleSheet';
import { useBox } from '../../features/skips/useBoxes';
import { CancelledNotice } from '../../features/subscription/CancelledNotice';
import { CurrentCycle } from '../../features/subscription/CurrentCycle';
import { History } from '../../features/subscription/History';
import { ManageList } from '../../features/subscription/ManageList';
import { MissedCycles, UnconfirmedSkips } from '../../features/subscription/OpenQuestions';
import { PolicyNews } from '../../features/subscription/PolicyNews';
import { ReminderOffsets } from '../../features/subscription/ReminderOffsets';
import { YearStrip } from '../../features/subscription/YearStrip';
import { ordinalLabel } from '../../locales/dates';

export function SubscriptionScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation(['subscription', 'policy', 'common']);
  const navigation = useNavigation();
  const [opened, setOpened] = useState<CycleKey>();
  const { id } = route.params;
  const box = useBox(id);
  if (!box) return <GonePage title={t('title')} />;
  const { subscription, toDecide } = box;
  const { price, currency } = toDecide?.cycle.cost ?? subscription;
  const caption = t('caption', {
    cadence: t(`policy:cadence.${subscription.cadence}`),
    price: formatMoney(price, currency),
    day: ordinalLabel(subscription.billingDay),
  });
  return (
    <ScreenPage
      title={subscription.name}
      caption={caption}
      actions={
        <IconAction
          icon={Pencil}
          label={t('common:edit')}
          onPress={() => navigation.navigate('EditSubscription', { id })}
        />
      }
    >
      <PolicyNews box={box} />
      <UnconfirmedSkips boxes={[box]} />
      {toDecide ? (
        <CurrentCycle box={box} {...toDecide} />
      ) : (
        <CancelledNotice subscription={subscription} />
      )}
      <MissedCycles box={box} />
      {toDecide && <YearStrip box={box} onOpen={setOpened} />}
      <History box={box} onOpen={setOpened} />
      <Part title={t('policy')}>
        <PolicySummary policy={box.policy} billingDay={subscription.billingDay} plan={box.plan} />
      </Part>
      {toDecide && <ReminderOffsets subscription={subscription} />}
      <ManageList box={box} />
      {opened && <CycleSheet cycle={opened} onClose={() => setOpened(undefined)} />}
    </ScreenPage>
  );
}
