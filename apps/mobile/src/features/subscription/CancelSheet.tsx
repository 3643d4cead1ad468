import { cancelSubscription, restoreStatus, today } from '@bookbox/rules';
import { dateSchema, type Subscription } from '@bookbox/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { DateBox } from '../../components/fields/DateBox';
import { Sheet } from '../../components/Sheet';
import { Txt } from '../../components/Txt';
import { useClock } from '../../state/clock';
import { saveWithUndo } from '../skips/actions';

export function CancelSheet({
  subscription,
  onClose,
}: {
  subscription: Subscription;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('subscription');
  const latest = today(useClock());
  const [picked, setPicked] = useState<string | null>(latest);
  const date = dateSchema.refine((day) => day <= latest).safeParse(picked).data;
  const save = async (day: string): Promise<void> => {
    const text = t('cancelled', { name: subscription.name });
    if (
      await saveWithUndo(
        [cancelSubscription(subscription, day)],
        [restoreStatus(subscription)],
        text,
      )
    )
      onClose();
  };
  return (
    <Sheet title={t('cancel')} onClose={onClose}>
      <Txt ink="faint">{t('cancelBody')}</Txt>
      <DateBox
        label={t('cancelDate')}
        value={picked}
        error={date ? undefined : t('cancelDateWrong')}
        onChange={setPicked}
      />
      <Action
        kind="main"
        label={t('cancel')}
        disabled={!date}
        onPress={() => date && void save(date)}
      />
    </Sheet>
  );
}
