import { boxMonthOf, editCycle, skipLink, type BoxCycle, type SkipLink } from '@bookbox/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges, useRecord } from '../../api/records';
import { dateLabel, monthLabel } from '../../locales/dates';
import { openOutside } from '../../platform/outside';
import { hasPortalView } from '../../platform/PortalView';
import { clockStore, readClock } from '../../state/clock';
import { showToast } from '../../state/toasts';

interface SkipOpener {
  link: SkipLink | null;
  /** Whether the link is showing in the app's own web view. */
  inPortal: boolean;
  open(): void;
  openInBrowser(): void;
}

/** Sends the user to the box, having noted on disk that they are to be asked how it went. */
export function useSkipLink({ box, cycle }: BoxCycle): SkipOpener {
  const { t } = useTranslation('skips');
  const [inPortal, setInPortal] = useState(false);
  const words = {
    name: box.subscription.name,
    month: monthLabel(boxMonthOf(cycle, box.policy)),
    date: dateLabel(cycle.chargeDate),
  };
  const link = skipLink(box.policy, useRecord('boxes', box.subscription.boxId)?.siteUrl ?? null, {
    subject: t('flow.mailSubject', words),
    body: t('flow.mailBody', words),
  });

  const go = (inside: boolean): void => {
    const clock = readClock();
    // After the deadline a box's skip button skips the next box, so the screen's clock is not trusted.
    if (!link || clock.now >= cycle.closesAt) return clockStore.setState(clock);
    void saveChanges([editCycle(cycle, { skipStartedAt: new Date(clock.now).toISOString() })]);
    if (inside) return setInPortal(true);
    void openOutside(link.url).then((opened) => {
      if (!opened)
        showToast({
          tone: 'error',
          text: t('flow.notOpened', { destination: link.destination || t('flow.mail') }),
        });
    });
  };

  return {
    link,
    inPortal,
    open: () => go(hasPortalView && link?.kind !== 'email'),
    openInBrowser: () => go(false),
  };
}
