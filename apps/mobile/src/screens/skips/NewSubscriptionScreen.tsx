import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRecord } from '../../api/records';
import { NewSubscriptionForm } from '../../features/subscriptionForm/NewSubscriptionForm';

export function NewSubscriptionScreen({
  route,
}: StaticScreenProps<{ planId?: string; name?: string } | undefined>): ReactElement {
  const plan = useRecord('plans', route.params?.planId);
  const box = useRecord('boxes', plan?.boxId);
  return (
    <NewSubscriptionForm key={plan?.id} plan={plan} name={box?.name ?? route.params?.name ?? ''} />
  );
}
