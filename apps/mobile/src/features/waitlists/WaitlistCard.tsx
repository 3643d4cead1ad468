import { daysWaited, groupDigits, today } from '@bookbox/rules';
import type { Waitlist } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../api/records';
import { Action, IconAction } from '../../components/Action';
import { Fact } from '../../components/Fact';
import { Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { dateLabel } from '../../locales/dates';
import { useClock } from '../../state/clock';
import { CommunityWait } from './CommunityWait';

export function WaitlistCard({
  entry,
  onAdmitted,
}: {
  entry: Waitlist;
  onAdmitted(): void;
}): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const box = useRecord('boxes', entry.boxId);
  const days = t('waitlists.days', { count: daysWaited(entry, today(useClock())) });
  const { id, name, position, joinedAt, admittedAt } = entry;
  return (
    <Panel testID="waitlist">
      <Inline spread>
        <Txt type="heading" role="heading" aria-level={2}>
          {name}
        </Txt>
        <IconAction
          kind="quiet"
          icon={Pencil}
          label={t('waitlists.editNamed', { name })}
          onPress={() => navigation.navigate('WaitlistForm', { id })}
        />
      </Inline>
      <Inline wrap top gap="md">
        {admittedAt ? (
          <Fact label={t('waitlists.admitted')} value={dateLabel(admittedAt)} ink="good" />
        ) : (
          <Fact
            label={t('waitlists.place')}
            value={position ? groupDigits(position) : t('waitlists.noPlace')}
          />
        )}
        <Fact label={t('waitlists.joined')} value={dateLabel(joinedAt)} />
        <Fact label={t(admittedAt ? 'waitlists.waited' : 'waitlists.waiting')} value={days} />
      </Inline>
      {box && <CommunityWait box={box} />}
      {!admittedAt && (
        <Action
          icon={Check}
          label={t('waitlists.gotIn')}
          aria-label={t('waitlists.gotInTo', { name })}
          onPress={onAdmitted}
        />
      )}
    </Panel>
  );
}
