import { listSales } from '@bookbox/rules';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../api/records';
import { IconAction } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { PageList } from '../../components/PageList';
import { SaleCard } from '../../features/sales/SaleCard';
import { WatchNotice } from '../../features/sales/WatchNotice';
import { useClock } from '../../state/clock';

export function SalesScreen({
  route,
}: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const clock = useClock();
  const all = useRecords('saleEvents');
  const leadId = route.params?.id;
  const sales = useMemo(() => listSales(all, clock, leadId), [all, clock, leadId]);
  const propose = { label: t('sales.propose'), onPress: () => navigation.navigate('SaleForm') };

  return (
    <ScreenPage
      fill
      title={t('sales.title')}
      caption={t('sales.caption')}
      footer={sales.length > 0 && <WatchNotice />}
      actions={<IconAction icon={Plus} {...propose} />}
    >
      <PageList
        data={sales}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SaleCard sale={item} marked={item.id === leadId} />}
        ListEmptyComponent={
          <Blank
            icon={Tags}
            title={t('sales.emptyTitle')}
            body={t('sales.emptyBody')}
            action={propose}
          />
        }
      />
    </ScreenPage>
  );
}
