import { FEWEST_WAITS } from '@bookbox/rules';
import type { Box } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Txt } from '../../components/Txt';

export function CommunityWait({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation('community');
  const { medianWaitDays, waitCount } = box;
  return (
    <Txt type="small" ink="faint">
      {medianWaitDays === null
        ? t('waitlists.noMedian', { count: FEWEST_WAITS })
        : t('waitlists.median', {
            days: t('waitlists.days', { count: medianWaitDays }),
            count: waitCount,
          })}
    </Txt>
  );
}
