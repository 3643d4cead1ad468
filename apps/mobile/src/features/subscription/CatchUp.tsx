import {
  catchUp,
  editSubscription,
  formatMoney,
  isSkipped,
  lastYearsOf,
  today,
  type BoxState,
  type Cycle,
  type OldPrice,
} from '@bookbox/rules';
import type { Change } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges } from '../../api/records';
import { Action, IconAction } from '../../components/Action';
import { Column } from '../../components/Flex';
import { EntryRow } from '../../components/EntryRow';
import { ScreenPage } from '../../components/ScreenPage';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { monthLabel } from '../../locales/dates';
import { readClock } from '../../state/clock';
import { DECISION_LOOKS } from '../skips/decisionLook';
import { MonthCell, MonthCells } from './MonthCell';
import { OldPriceSheet } from './OldPriceSheet';

/** The grid of past boxes: one tap for each skip. */
export function CatchUp({ box, past }: { box: BoxState; past: readonly Cycle[] }): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const [years, setYears] = useState(1);
  // Only what was tapped is held here, so that a skip synced meanwhile is not written over.
  const [tapped, setTapped] = useState<Record<string, boolean>>({});
  const [oldPrices, setOldPrices] = useState<OldPrice[]>([]);
  const [pricing, setPricing] = useState(false);
  const { id, name } = box.subscription;
  const shown = lastYearsOf(past, years);
  const skipped = new Set(
    shown.filter((cycle) => tapped[cycle.month] ?? isSkipped(cycle)).map(({ month }) => month),
  );

  const finish = async (changes: Change[]): Promise<void> => {
    if ((await saveChanges(changes)) && navigation.isFocused()) navigation.goBack();
  };
  const save = (): Promise<void> =>
    finish(catchUp(box, shown, { skipped, oldPrices }, readClock().now));
  const trackFromToday = (): Promise<void> =>
    finish([editSubscription(id, { trackFrom: today(readClock()) })]);

  const footer = (
    <>
      <Action
        kind="main"
        label={t('past.save', { count: skipped.size })}
        onPress={() => void save()}
      />
      <Action label={t('past.fromToday')} onPress={() => void trackFromToday()} />
    </>
  );
  return (
    <ScreenPage title={t('past.title')} caption={name} footer={footer}>
      <Column gap="xs">
        <Txt type="heading">{t('past.question')}</Txt>
        <Txt ink="faint">{t('past.body')}</Txt>
      </Column>
      {shown.length < past.length && (
        <Action label={t('past.earlier')} onPress={() => setYears(years + 1)} />
      )}
      <MonthCells>
        {shown.map(({ month, decision }) => {
          const on = skipped.has(month);
          const look = DECISION_LOOKS[on ? 'skip' : decision === 'skip' ? 'undecided' : decision];
          return (
            <MonthCell
              key={month}
              month={month}
              {...look}
              role="checkbox"
              aria-checked={on}
              aria-label={monthLabel(month)}
              onPress={() => setTapped({ ...tapped, [month]: !on })}
            />
          );
        })}
      </MonthCells>
      {oldPrices.map((old) => {
        const words = {
          price: formatMoney(old.priced.price, old.priced.currency),
          month: monthLabel(old.until),
        };
        const remove = (): void => setOldPrices(oldPrices.filter((other) => other !== old));
        return (
          <Panel flush key={old.until}>
            <EntryRow
              title={t('past.oldPriceRow', words)}
              trailing={
                <IconAction
                  kind="quiet"
                  icon={X}
                  label={t('past.removeOldPrice', words)}
                  onPress={remove}
                />
              }
            />
          </Panel>
        );
      })}
      <Action kind="quiet" label={t('past.oldPrice')} onPress={() => setPricing(true)} />
      {pricing && (
        <OldPriceSheet
          cycles={shown}
          current={box.subscription}
          onAdd={(added) =>
            setOldPrices([...oldPrices.filter(({ until }) => until !== added.until), added])
          }
          onClose={() => setPricing(false)}
        />
      )}
    </ScreenPage>
  );
}
