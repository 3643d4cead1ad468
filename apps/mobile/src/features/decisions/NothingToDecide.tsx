import { localDate, nextOpening, type BoxState } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { dateLabel } from '../../locales/dates';
import { useClock } from '../../state/clock';

export function NothingToDecide({ boxes }: { boxes: readonly BoxState[] }): ReactElement {
  const { t } = useTranslation('skips');
  const navigation = useNavigation();
  const clock = useClock();
  if (!boxes.some(({ toDecide }) => toDecide)) {
    const add = {
      label: t('dashboard.add'),
      onPress: () => navigation.navigate('AddSubscription'),
    };
    return (
      <Blank
        icon={Package}
        title={t('decisions.noBoxesTitle')}
        body={t('decisions.noBoxesBody')}
        action={add}
      />
    );
  }
  const next = nextOpening(boxes, clock);
  const body =
    next &&
    t('decisions.nextOpens', {
      name: next.box.subscription.name,
      date: dateLabel(localDate(next.at, clock.zone), 'long'),
    });
  return <Blank icon={CheckCheck} tone="good" title={t('decisions.clearTitle')} body={body} />;
}
