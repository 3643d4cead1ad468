import { upcomingReveals } from '@bookbox/rules';
import type { Reveal } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../api/records';
import { IconAction } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { PageList } from '../../components/PageList';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { CorrectAction } from '../../features/catalog/CorrectAction';
import { RevealEntry } from '../../features/reveals/RevealEntry';
import { useClock } from '../../state/clock';

export function RevealsScreen(): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const reveals = useRecords('reveals');
  const boxes = useRecords('boxes');
  const subscriptions = useRecords('subscriptions');
  const clock = useClock();
  const groups = useMemo(
    () => upcomingReveals(reveals, boxes, subscriptions, clock),
    [reveals, boxes, subscriptions, clock],
  );
  const propose = { label: t('reveals.propose'), onPress: () => navigation.navigate('RevealForm') };
  const correct = ({ id, title }: Reveal): ReactElement => (
    <CorrectAction name={title} onPress={() => navigation.navigate('RevealForm', { id })} />
  );

  return (
    <ScreenPage fill title={t('reveals.title')} actions={<IconAction icon={Plus} {...propose} />}>
      <PageList
        data={groups}
        keyExtractor={({ box }) => box.id}
        renderItem={({ item: { box, subscribed, reveals } }) => (
          <Part title={subscribed ? t('reveals.yourBox', { name: box.name }) : box.name}>
            {reveals.map((reveal) => (
              <Panel key={reveal.id}>
                <RevealEntry reveal={reveal} action={correct(reveal)} />
              </Panel>
            ))}
          </Part>
        )}
        ListEmptyComponent={
          <Blank
            icon={Sparkles}
            title={t('reveals.emptyTitle')}
            body={t('reveals.emptyBody')}
            action={propose}
          />
        }
      />
    </ScreenPage>
  );
}
