import { saleStage } from '@bookbox/rules';
import type { SaleEvent } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Tag } from '../../components/Tag';
import { Txt } from '../../components/Txt';
import { instantLabel } from '../../locales/dates';
import { useClock } from '../../state/clock';
import { CorrectAction } from '../catalog/CorrectAction';
import { OutsideLink } from '../catalog/OutsideLink';
import { WatchToggle } from './WatchToggle';

export function SaleCard({ sale, marked }: { sale: SaleEvent; marked: boolean }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const clock = useClock();
  const stage = saleStage(sale, clock);
  const local = (instant: string): string =>
    instantLabel(Date.parse(instant), clock.zone, 'weekday');
  return (
    <Panel tone={marked ? 'accent' : undefined} testID="sale">
      <Inline top>
        <Column gap="xs" grow>
          <Txt type="caption">{t(`sales.kinds.${sale.kind}`)}</Txt>
          <Txt type="heading" role="heading" aria-level={2}>
            {sale.name}
          </Txt>
          <Txt type="figure">{local(sale.startsAt)}</Txt>
          {sale.endsAt && (
            <Txt type="small" ink="faint">
              {t('sales.until', { end: local(sale.endsAt) })}
            </Txt>
          )}
        </Column>
        <CorrectAction
          name={sale.name}
          onPress={() => navigation.navigate('SaleForm', { id: sale.id })}
        />
      </Inline>
      <Inline spread wrap>
        <OutsideLink url={sale.url} />
        {stage === 'upcoming' ? (
          <WatchToggle sale={sale} />
        ) : (
          <Tag label={t(`sales.stages.${stage}`)} tone={stage === 'started' ? 'good' : 'neutral'} />
        )}
      </Inline>
    </Panel>
  );
}
