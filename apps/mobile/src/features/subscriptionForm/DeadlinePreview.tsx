import type { Plan } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { closingLabel, dateLabel } from '../../locales/dates';
import { useClock } from '../../state/clock';
import { previewDeadlines, type SubscriptionValues } from './subscriptionForm';

export function DeadlinePreview({ plan }: { plan: Plan | undefined }): ReactElement {
  const { t } = useTranslation('subscription');
  const clock = useClock();
  const coming = previewDeadlines(useWatch() as SubscriptionValues, plan?.fixedMonths, clock);
  return (
    <Panel tone="accent" testID="deadline-preview">
      <Txt type="caption" ink="accent">
        {t('form.preview')}
      </Txt>
      {coming.length === 0 && <Txt type="small">{t('form.previewEmpty')}</Txt>}
      {coming.map(({ month, closesAt, chargeDate }) => (
        <Inline key={month} wrap spread gap="xs">
          <Txt type="strong">{closingLabel(closesAt, clock.zone)}</Txt>
          <Txt type="small" ink="faint">
            {t('form.previewCharge', { date: dateLabel(chargeDate) })}
          </Txt>
        </Inline>
      ))}
    </Panel>
  );
}
