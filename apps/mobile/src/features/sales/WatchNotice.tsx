import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../api/records';
import { Txt } from '../../components/Txt';
import { AccessNotice, useObstacle } from '../reminders/AccessNotice';

/** What Watch does or, once something is watched, why its alert might not come. */
export function WatchNotice(): ReactElement {
  const { t } = useTranslation('community');
  const obstacle = useObstacle();
  const watching = useRecords('watches').length > 0;
  if (watching && obstacle)
    return <AccessNotice obstacle={obstacle} brief={obstacle !== 'denied'} />;
  return (
    <Txt type="small" ink="faint" centred>
      {t('sales.alert')}
    </Txt>
  );
}
