import type { BoxCycle, SkipVerdict } from '@bookbox/rules';
import { cycleId } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../api/records';
import { Inline } from '../../components/Flex';
import { monthLabel } from '../../locales/dates';
import { decide } from './actions';
import { ChoiceButton } from './ChoiceButton';

/** Skip, keep or sell on. Skip only opens the flow; the other two are recorded at once. */
export function DecisionChoices({
  verdict,
  ...item
}: BoxCycle & { verdict: SkipVerdict }): ReactElement {
  const { t } = useTranslation('skips');
  const navigation = useNavigation();
  const { subscriptionId: id, month } = item.cycle;
  // Read from the record, which is a frame or two ahead of the list around it.
  const decision = useRecord('cycles', cycleId(id, month))?.decision ?? 'undecided';
  return (
    <Inline
      wrap
      role="radiogroup"
      aria-label={t('choice.group', { name: item.box.subscription.name, month: monthLabel(month) })}
    >
      <ChoiceButton
        decision="skip"
        label={t('choice.skip')}
        chosen={decision === 'skip'}
        disabled={decision !== 'skip' && verdict.blocks.length > 0}
        onPress={() => navigation.navigate('SkipFlow', { id, month })}
      />
      {(['keep', 'sell'] as const).map((choice) => (
        <ChoiceButton
          key={choice}
          decision={choice}
          label={t(`choice.${choice}`)}
          chosen={decision === choice}
          onPress={() => void decide(item, choice)}
        />
      ))}
    </Inline>
  );
}
