import { correctableCycles, type BoxState } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import PackageX from 'lucide-react-native/icons/package-x';
import SkipBack from 'lucide-react-native/icons/skip-back';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges } from '../../api/records';
import { AskSheet } from '../../components/AskSheet';
import { SelectSheet } from '../../components/fields/SelectBox';
import { EntryRow } from '../../components/EntryRow';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { Sheet } from '../../components/Sheet';
import { Txt } from '../../components/Txt';
import { useClock } from '../../state/clock';
import { showToast } from '../../state/toasts';
import { decide } from '../skips/actions';
import { cycleLabel, statusLabel } from '../skips/words';
import { CancelSheet } from './CancelSheet';

type Logged = 'skip' | 'not_shipped';

function LogSheet({
  box,
  decision,
  onClose,
}: {
  box: BoxState;
  decision: Logged;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('subscription');
  const clock = useClock();
  const title = t(decision === 'skip' ? 'logSkip' : 'notShipped');
  const cycles = correctableCycles(box, decision, clock);
  if (cycles.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Txt ink="faint">{t('nothingToLog')}</Txt>
      </Sheet>
    );
  }
  const choices = cycles.map((cycle) => ({
    value: cycle.month,
    label: `${cycleLabel(cycle, box.policy)} · ${statusLabel(cycle, clock.now)}`,
  }));
  const log = (month: string): void =>
    cycles.forEach((cycle) => cycle.month === month && void decide({ box, cycle }, decision));
  return (
    <SelectSheet label={title} choices={choices} value={null} onChange={log} onClose={onClose} />
  );
}

/** The actions that are not about the cycle to decide. */
export function ManageList({ box }: { box: BoxState }): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<Logged | 'cancel' | 'delete'>();
  const close = (): void => setSheet(undefined);
  const { id, name, status } = box.subscription;
  const remove = async (): Promise<void> => {
    close();
    if (!(await saveChanges([{ op: 'delete', kind: 'subscriptions', id }]))) return;
    navigation.goBack();
    showToast({ text: t('deleted', { name }) });
  };
  return (
    <Part title={t('manage')}>
      <Panel flush>
        <EntryRow icon={SkipBack} title={t('logSkip')} onPress={() => setSheet('skip')} />
        <EntryRow icon={PackageX} title={t('notShipped')} onPress={() => setSheet('not_shipped')} />
        <EntryRow
          icon={CalendarCheck}
          title={t('pastBoxes')}
          onPress={() => navigation.navigate('PastBoxes', { id })}
        />
        {status === 'active' && (
          <EntryRow icon={CircleOff} title={t('cancel')} onPress={() => setSheet('cancel')} />
        )}
        <EntryRow
          icon={Trash}
          ink="danger"
          title={t('common:delete')}
          onPress={() => setSheet('delete')}
        />
      </Panel>
      {(sheet === 'skip' || sheet === 'not_shipped') && (
        <LogSheet box={box} decision={sheet} onClose={close} />
      )}
      {sheet === 'cancel' && <CancelSheet subscription={box.subscription} onClose={close} />}
      {sheet === 'delete' && (
        <AskSheet
          destructive
          title={t('deleteTitle', { name })}
          body={t('deleteBody')}
          confirmLabel={t('common:delete')}
          onConfirm={() => void remove()}
          onClose={close}
        />
      )}
    </Part>
  );
}
