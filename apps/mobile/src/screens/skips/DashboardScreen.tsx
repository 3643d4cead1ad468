import { countToAnswer } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { BoxCards } from '../../features/dashboard/BoxCards';
import { useBoxes } from '../../features/skips/useBoxes';
import { useClock } from '../../state/clock';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation(['skips', 'common']);
  const navigation = useNavigation();
  const boxes = useBoxes();
  const { now } = useClock();
  const add = (): void => navigation.navigate('AddSubscription');
  const active = boxes.filter(({ toDecide }) => toDecide).length;
  const caption = [
    t('dashboard.boxes', { count: active }),
    t('dashboard.toAnswer', { count: countToAnswer(boxes, now) }),
  ];
  return (
    <ScreenPage
      tab
      fill
      title={t('common:tabs.Dashboard')}
      caption={boxes.length > 0 ? caption.join(' · ') : undefined}
      actions={
        boxes.length > 0 && (
          <IconAction kind="main" icon={Plus} label={t('dashboard.add')} onPress={add} />
        )
      }
    >
      <BoxCards
        boxes={boxes}
        empty={
          <Blank
            icon={Package}
            title={t('dashboard.emptyTitle')}
            body={t('dashboard.emptyBody')}
            action={{ label: t('dashboard.emptyAction'), onPress: add }}
          />
        }
      />
    </ScreenPage>
  );
}
