import { formatMoney, type BoxCycle } from '@bookbox/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { closingLabel } from '../../locales/dates';
import { useZone } from '../../state/clock';
import { decide } from './actions';
import { ChoiceButton } from './ChoiceButton';
import { cycleLabel } from './words';

/** A cycle that closed with no answer. */
export const MissedCard = memo(function MissedCard(item: BoxCycle): ReactElement {
  const { t } = useTranslation('skips');
  const zone = useZone();
  const { box, cycle } = item;
  return (
    <Panel testID="missed">
      <Column gap="xs">
        <Inline spread>
          <Txt type="heading">{box.subscription.name}</Txt>
          <Txt type="figure">{formatMoney(cycle.cost.price, cycle.cost.currency)}</Txt>
        </Inline>
        <Txt type="small" ink="faint">
          {cycleLabel(cycle, box.policy)} ·{' '}
          {t('missed.closed', { when: closingLabel(cycle.closesAt, zone, 'short') })}
        </Txt>
        <Txt type="smallStrong" ink="caution">
          {t('missed.question')}
        </Txt>
      </Column>
      <Inline wrap>
        {(['keep', 'skip', 'not_shipped'] as const).map((decision) => (
          <ChoiceButton
            key={decision}
            decision={decision}
            label={t(`missed.${decision}`)}
            onPress={() => void decide(item, decision)}
          />
        ))}
      </Inline>
    </Panel>
  );
});
