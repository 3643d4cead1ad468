import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Gem from 'lucide-react-native/icons/gem';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/records';
import { EntryRow } from '../../components/EntryRow';
import { ScreenPage } from '../../components/ScreenPage';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { DeleteAccountSheet } from '../../features/account/DeleteAccountSheet';
import { ExportRows } from '../../features/account/ExportRows';
import { LeaveSheet } from '../../features/account/LeaveSheet';
import { HomeCurrencyField } from '../../features/money/HomeCurrencyField';
import { dateLabel } from '../../locales/dates';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { email, isMember, memberUntil } = useAccount();
  const [asking, setAsking] = useState<'signOut' | 'erase'>();
  const close = (): void => setAsking(undefined);
  const membership =
    isMember && memberUntil
      ? t('settings.memberUntil', { date: dateLabel(memberUntil) })
      : t('settings.notMember');

  return (
    <ScreenPage title={t('settings.title')}>
      <HomeCurrencyField />
      <Panel flush>
        <EntryRow
          icon={Bell}
          title={t('more.links.Reminders')}
          detail={t('settings.remindersDetail')}
          onPress={() => navigation.navigate('Reminders')}
        />
        <EntryRow
          icon={Gem}
          title={t('more.links.Membership')}
          detail={membership}
          onPress={() => navigation.navigate('Membership')}
        />
      </Panel>
      <Part title={t('settings.data')}>
        <Panel flush>
          <ExportRows />
        </Panel>
      </Part>
      <Part title={t('settings.account')}>
        <Panel flush>
          <EntryRow
            icon={LogOut}
            title={t('signOut.label')}
            detail={email}
            onPress={() => setAsking('signOut')}
          />
          <EntryRow
            icon={Trash}
            ink="danger"
            title={t('erase.label')}
            onPress={() => setAsking('erase')}
          />
        </Panel>
      </Part>
      {asking === 'signOut' && <LeaveSheet onClose={close} />}
      {asking === 'erase' && <DeleteAccountSheet onClose={close} />}
    </ScreenPage>
  );
}
