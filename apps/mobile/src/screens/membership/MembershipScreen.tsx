import { useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/records';
import { EntryRow } from '../../components/EntryRow';
import { ScreenPage } from '../../components/ScreenPage';
import { Panel } from '../../components/Panel';
import { Part } from '../../components/Part';
import { Txt } from '../../components/Txt';
import { PlanActions } from '../../features/membership/PlanActions';
import { useIsMember } from '../../features/membership/useIsMember';
import { dateLabel } from '../../locales/dates';

export function MembershipScreen(): ReactElement {
  const { t } = useTranslation('membership');
  const navigation = useNavigation();
  const isMember = useIsMember();
  const { memberUntil } = useAccount();
  const standing = memberUntil
    ? t(isMember ? 'standing.member' : 'standing.ended', { date: dateLabel(memberUntil) })
    : t('standing.none');
  // Goes back to the screen where it is already open, so that the two never pile up.
  const open = (screen: 'Review' | 'Compare'): (() => void) | undefined =>
    isMember ? () => navigation.navigate(screen, undefined, { pop: true }) : undefined;
  return (
    <ScreenPage title={t('title')}>
      <Panel tone={isMember ? 'accent' : undefined}>
        <Txt type="heading">{standing}</Txt>
        <Txt type="small" ink="faint">
          {t('restIsFree')}
        </Txt>
      </Panel>
      <Part title={t('adds')}>
        <Panel flush>
          <EntryRow
            icon={Star}
            title={t('review.title')}
            detail={t('review.pitch')}
            onPress={open('Review')}
          />
          <EntryRow
            icon={Columns3}
            title={t('compare.title')}
            detail={t('compare.pitch')}
            onPress={open('Compare')}
          />
        </Panel>
      </Part>
      <PlanActions isMember={isMember} />
    </ScreenPage>
  );
}
