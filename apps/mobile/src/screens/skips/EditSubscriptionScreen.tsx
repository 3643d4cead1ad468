import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GonePage } from '../../components/GonePage';
import { useBox } from '../../features/skips/useBoxes';
import { EditSubscriptionForm } from '../../features/subscriptionForm/EditSubscriptionForm';

export function EditSubscriptionScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation('subscription');
  const box = useBox(route.params.id);
  return box ? (
    <EditSubscriptionForm key={route.params.id} box={box} />
  ) : (
    <GonePage title={t('form.editTitle')} />
  );
}
