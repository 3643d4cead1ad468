import { orderWaitlists } from '@bookbox/rules';
import type { Waitlist } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../api/records';
import { IconAction } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { PageList } from '../../components/PageList';
import { AdmissionSheet } from '../../features/waitlists/AdmissionSheet';
import { WaitlistCard } from '../../features/waitlists/WaitlistCard';

export function WaitlistsScreen(): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const [admitted, setAdmitted] = useState<Waitlist>();
  const entries = orderWaitlists(useRecords('waitlists'));
  const add = { label: t('waitlists.add'), onPress: () => navigation.navigate('WaitlistForm') };
  return (
    <ScreenPage
      fill
      title={t('waitlists.title')}
      actions={entries.length > 0 && <IconAction kind="main" icon={Plus} {...add} />}
    >
      <PageList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <WaitlistCard entry={item} onAdmitted={() => setAdmitted(item)} />
        )}
        ListEmptyComponent={
          <Blank
            icon={Hourglass}
            title={t('waitlists.emptyTitle')}
            body={t('waitlists.emptyBody')}
            action={add}
          />
        }
      />
      {admitted && <AdmissionSheet entry={admitted} onClose={() => setAdmitted(undefined)} />}
    </ScreenPage>
  );
}
