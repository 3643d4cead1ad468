import { pastCycles } from '@bookbox/rules';
import type { StaticScreenProps } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { GonePage } from '../../components/GonePage';
import { ScreenPage } from '../../components/ScreenPage';
import { useBox } from '../../features/skips/useBoxes';
import { CatchUp } from '../../features/subscription/CatchUp';
import { useClock } from '../../state/clock';

export function PastBoxesScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation('subscription');
  const clock = useClock();
  const box = useBox(route.params.id);
  if (!box) return <GonePage title={t('past.title')} />;
  const past = pastCycles(box, clock);
  if (past.length > 0) return <CatchUp box={box} past={past} />;
  return (
    <ScreenPage title={t('past.title')} caption={box.subscription.name}>
      <Blank icon={CalendarCheck} title={t('past.none')} body={t('past.noneBody')} />
    </ScreenPage>
  );
}
