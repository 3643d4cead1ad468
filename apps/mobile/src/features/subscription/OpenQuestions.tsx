import { unansweredCycles, unconfirmedSkips, type BoxState } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { useClock } from '../../state/clock';
import { DidYouSkip } from '../skips/DidYouSkip';
import { MissedCard } from '../skips/MissedCard';

export function UnconfirmedSkips({ boxes }: { boxes: readonly BoxState[] }): ReactElement {
  const { now } = useClock();
  return (
    <>
      {unconfirmedSkips(boxes, now).map(({ box, cycle }) => (
        <DidYouSkip key={cycle.record?.id} box={box} cycle={cycle} />
      ))}
    </>
  );
}

/** The latest missed cycle, and the way to the others. */
export function MissedCycles({ box }: { box: BoxState }): ReactElement | null {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const earlier = unansweredCycles(box, useClock().now);
  const latest = earlier.pop();
  if (!latest) return null;
  return (
    <>
      <MissedCard box={box} cycle={latest} />
      {earlier.length > 0 && (
        <Action
          kind="quiet"
          label={t('moreMissed', { count: earlier.length })}
          onPress={() => navigation.navigate('PastBoxes', { id: box.subscription.id })}
        />
      )}
    </>
  );
}
