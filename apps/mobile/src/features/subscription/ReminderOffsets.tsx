import { editSubscription } from '@bookbox/rules';
import type { Subscription } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges } from '../../api/records';
import { Part } from '../../components/Part';
import { OffsetsField } from '../reminders/OffsetsField';

export function ReminderOffsets({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation('subscription');
  return (
    <Part title={t('reminders')}>
      <OffsetsField
        label={t('remindMe')}
        hint={subscription.offsets.length === 0 ? t('noReminders') : undefined}
        value={subscription.offsets}
        onChange={(offsets) => void saveChanges([editSubscription(subscription.id, { offsets })])}
      />
    </Part>
  );
}
