import type { BoxCycle } from '@bookbox/rules';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { Inline } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { useBusy } from '../../components/useBusy';
import { monthLabel } from '../../locales/dates';
import { decide, dropStartedSkip } from './actions';

/** Yes and No, and Later where there is a screen to leave once answered. */
export function SkipAnswers({
  onAnswered,
  ...item
}: BoxCycle & { onAnswered?(): void }): ReactElement {
  const { t } = useTranslation('skips');
  const answer = async (saving: Promise<boolean>): Promise<void> => {
    if (await saving) onAnswered?.();
  };
  const yes = useBusy(() => answer(decide(item, 'skip')));
  const no = useBusy(() => answer(dropStartedSkip(item)));
  return (
    <Inline wrap>
      <Action grow kind="main" label={t('confirm.yes')} {...yes} />
      <Action grow label={t('confirm.no')} {...no} />
      {onAnswered && <Action grow label={t('confirm.later')} onPress={onAnswered} />}
    </Inline>
  );
}

/** Stays wherever the box is shown, until the user says whether they skipped. */
export function DidYouSkip(item: BoxCycle): ReactElement {
  const { t } = useTranslation('skips');
  const about = t('confirm.about', {
    name: item.box.subscription.name,
    month: monthLabel(item.cycle.month, 'name'),
  });
  return (
    <Notice
      tone="caution"
      icon={CircleQuestionMark}
      title={t('confirm.title')}
      text={about}
      testID="unconfirmed"
    >
      <SkipAnswers {...item} />
    </Notice>
  );
}
