import { isUnconfirmed, skipVerdict, type BoxCycle } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { Inline } from '../../components/Flex';
import { ScreenPage } from '../../components/ScreenPage';
import { Txt } from '../../components/Txt';
import { useBusy } from '../../components/useBusy';
import { closingLabel, monthLabel } from '../../locales/dates';
import { PortalView } from '../../platform/PortalView';
import { useClock } from '../../state/clock';
import { decide } from '../skips/actions';
import { SkipAnswers } from '../skips/DidYouSkip';
import { cycleLabel } from '../skips/words';
import { SkipReview } from './SkipReview';
import { useSkipLink } from './useSkipLink';

/** Review, open the box's page, answer. The step follows from the cycle, so a restart resumes it. */
export const SkipSteps = memo(function SkipSteps(item: BoxCycle): ReactElement {
  const { t } = useTranslation(['skips', 'subscription']);
  const navigation = useNavigation();
  const clock = useClock();
  const { link, inPortal, open, openInBrowser } = useSkipLink(item);
  const { box, cycle } = item;
  const header = {
    title: t('flow.title', { name: box.subscription.name }),
    caption: cycleLabel(cycle, box.policy),
  };
  const leave = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const record = useBusy(async () => {
    if (await decide(item, 'skip')) leave();
  });
  const answers = <SkipAnswers {...item} onAnswered={leave} />;

  if (cycle.decision === 'skip') {
    return (
      <ScreenPage {...header}>
        <Blank
          icon={Check}
          tone="good"
          title={t('flow.doneTitle', { month: monthLabel(cycle.month, 'name') })}
        />
      </ScreenPage>
    );
  }

  const question = (
    <Inline wrap spread>
      <Txt type="heading">{t('confirm.title')}</Txt>
      {cycle.closesAt > clock.now && (
        <Action
          kind="quiet"
          icon={ExternalLink}
          label={t('flow.inBrowser')}
          onPress={openInBrowser}
        />
      )}
    </Inline>
  );

  if (cycle.closesAt <= clock.now) {
    const log = <Action label={t('subscription:logSkip')} {...record} />;
    return (
      <ScreenPage
        {...header}
        footer={
          isUnconfirmed(cycle) ? (
            <>
              {question}
              {answers}
            </>
          ) : (
            log
          )
        }
      >
        <Blank
          icon={ClockAlert}
          tone="danger"
          title={t('flow.closedTitle')}
          body={t('flow.closedText', { when: closingLabel(cycle.closesAt, clock.zone) })}
        />
      </ScreenPage>
    );
  }

  if (inPortal && link) {
    return (
      <ScreenPage
        {...header}
        fill
        footer={
          <>
            {question}
            {answers}
          </>
        }
      >
        <PortalView url={link.url} />
      </ScreenPage>
    );
  }

  const verdict = skipVerdict(box, cycle, clock);
  const blocked = verdict.blocks.length > 0;
  if (isUnconfirmed(cycle)) {
    return (
      <ScreenPage {...header} footer={answers}>
        <Blank icon={CircleQuestionMark} title={t('confirm.title')} body={t('flow.askBody')} />
        {link && !blocked && (
          <Action kind="quiet" icon={ExternalLink} label={t('flow.openAgain')} onPress={open} />
        )}
      </ScreenPage>
    );
  }

  const whereTo = !link
    ? t('flow.noLink')
    : link.destination
      ? t('flow.goesTo', { destination: link.destination })
      : t('flow.noAddress');
  const footer = (
    <>
      {link && (
        <Action
          kind="main"
          icon={link.kind === 'email' ? Mail : ExternalLink}
          label={t(`flow.open.${link.kind}`)}
          disabled={blocked}
          onPress={open}
        />
      )}
      {!link && !blocked && (
        <Action
          label={t('flow.addLink')}
          onPress={() => navigation.navigate('EditSubscription', { id: cycle.subscriptionId })}
        />
      )}
      <Action label={t('flow.already')} {...record} />
    </>
  );
  return (
    <ScreenPage {...header} footer={footer}>
      <SkipReview {...item} verdict={verdict} />
      {!blocked && (
        <Txt type="small" ink="faint" centred>
          {whereTo}
        </Txt>
      )}
    </ScreenPage>
  );
});
