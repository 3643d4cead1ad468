import { space } from '@bookbox/design';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordMap, useRecords } from '../../api/records';
import { SearchBox } from '../../components/fields/SearchBox';
import { Column } from '../../components/Flex';
import { EntryRow } from '../../components/EntryRow';
import { ScreenPage } from '../../components/ScreenPage';
import { PageList } from '../../components/PageList';
import { Panel } from '../../components/Panel';
import { Tag } from '../../components/Tag';
import { matchingPlans, planChoices } from '../../features/subscriptionForm/planChoices';

export function AddSubscriptionScreen({
  route,
}: StaticScreenProps<{ boxId?: string } | undefined>): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const boxes = useRecordMap('boxes');
  const plans = useRecords('plans');
  const added = new Set(useRecords('subscriptions').map(({ planId }) => planId));
  const [search, setSearch] = useState(boxes.get(route.params?.boxId ?? '')?.name ?? '');
  const choices = useMemo(() => planChoices(plans, boxes), [plans, boxes]);
  const found = matchingPlans(choices, search);
  const name = found.length === 0 ? search.trim() : '';
  return (
    <ScreenPage fill title={t('pick.title')}>
      <Column style={styles.top}>
        <SearchBox label={t('pick.search')} value={search} onChange={setSearch} />
        <Panel flush tone="accent">
          <EntryRow
            icon={Plus}
            ink="accent"
            title={name ? t('pick.ownNamed', { name }) : t('pick.own')}
            detail={t('pick.ownDetail')}
            onPress={() => navigation.navigate('NewSubscription', name ? { name } : {})}
          />
        </Panel>
      </Column>
      <PageList
        data={found}
        keyExtractor={({ plan }) => plan.id}
        renderItem={({ item: { plan, title, detail } }) => (
          <Panel flush>
            <EntryRow
              title={title}
              detail={detail}
              trailing={added.has(plan.id) ? <Tag label={t('pick.added')} /> : undefined}
              onPress={() => navigation.navigate('NewSubscription', { planId: plan.id })}
            />
          </Panel>
        )}
      />
    </ScreenPage>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.page, paddingBottom: space.sm },
});
