import { sortByName } from '@bookbox/rules';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecords } from '../../api/records';
import { Action } from '../../components/Action';
import { GonePage } from '../../components/GonePage';
import { ScreenPage } from '../../components/ScreenPage';
import { Part } from '../../components/Part';
import { Txt } from '../../components/Txt';
import { CorrectAction } from '../../features/catalog/CorrectAction';
import { billingLabel } from '../../features/catalog/labels';
import { OutsideLink } from '../../features/catalog/OutsideLink';
import { useIsMaintainer } from '../../features/catalog/propose';
import { PolicySummary } from '../../features/policy/PolicySummary';
import { CommunityWait } from '../../features/waitlists/CommunityWait';

export function CatalogBoxScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const { id } = route.params;
  const box = useRecord('boxes', id);
  const plans = sortByName(useRecords('plans').filter(({ boxId }) => boxId === id));
  const editLabel = t(useIsMaintainer() ? 'propose.editPolicy' : 'propose.policy');
  if (!box) return <GonePage title={t('title')} />;

  return (
    <ScreenPage
      title={box.name}
      caption={box.waitlistOnly ? t('waitlistOnly') : undefined}
      actions={
        <CorrectAction name={box.name} onPress={() => navigation.navigate('BoxForm', { id })} />
      }
      footer={
        <Action
          kind="main"
          label={t('subscribe')}
          onPress={() => navigation.navigate('AddSubscription', { boxId: id })}
        />
      }
    >
      {box.siteUrl && <OutsideLink url={box.siteUrl} />}
      {(box.waitlistOnly || box.waitCount > 0) && <CommunityWait box={box} />}
      {plans.map((plan) => (
        <Part key={plan.id} title={t('plan', { name: plan.name })}>
          {billingLabel(plan) ? <Txt type="strong">{billingLabel(plan)}</Txt> : null}
          <PolicySummary policy={plan.policy} billingDay={plan.billingDay} plan={plan} />
          <Action
            icon={Pencil}
            label={editLabel}
            aria-label={`${editLabel}, ${plan.name}`}
            onPress={() => navigation.navigate('PolicyForm', { planId: plan.id })}
          />
        </Part>
      ))}
    </ScreenPage>
  );
}
