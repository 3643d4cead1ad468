import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { EntryRow } from '../../components/EntryRow';
import { LoadingRows } from '../../components/LoadingRows';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { instantLabel } from '../../locales/dates';
import { useZone } from '../../state/clock';
import { useReminderStatus } from './reconciler';
import { useOpenTarget } from './useOpenTarget';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 15;

/** What the device holds, and how long that lasts if the app is never opened. */
export function ScheduledList(): ReactElement {
  const { t } = useTranslation('reminders');
  const zone = useZone();
  const { scheduled, permission, failed } = useReminderStatus();
  const open = useOpenTarget();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (!scheduled && !failed) return <LoadingRows rows={2} />;

  const listed = scheduled?.filter(({ target }) => target.kind !== 'reminders') ?? [];
  const last = listed.at(-1);
  if (!last) {
    const reason = failed ? 'failed' : permission === 'granted' ? 'none' : 'off';
    return <Txt ink="faint">{t(`scheduled.${reason}`)}</Txt>;
  }
  const until = instantLabel(last.fireAt, zone, 'full');
  return (
    <>
      <Txt type="strong">{t('scheduled.summary', { count: listed.length, until })}</Txt>
      <Txt type="small" ink="faint">
        {t('scheduled.renewed')}
      </Txt>
      <Panel flush>
        {listed.slice(0, shown).map(({ id, fireAt, title, target }) => (
          <EntryRow
            key={id}
            title={instantLabel(fireAt, zone, 'weekday')}
            detail={title}
            onPress={() => open(target)}
          />
        ))}
      </Panel>
      {listed.length > shown && (
        <Action
          kind="quiet"
          label={t('scheduled.showMore')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </>
  );
}
