import {
  editSubscription,
  lastSeenPolicy,
  latestPolicyChange,
  withOverrides,
  type BoxState,
} from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges } from '../../api/records';
import { Action } from '../../components/Action';
import { Column } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { Txt } from '../../components/Txt';
import { policyChanges } from '../policy/sentences';

/** What the catalog has changed since the subscriber last looked. */
export function PolicyNews({ box }: { box: BoxState }): ReactElement | null {
  const { t } = useTranslation(['subscription', 'policy']);
  const { subscription, plan } = box;
  const seen = lastSeenPolicy(subscription, plan);
  if (!seen || !plan) return null;
  const felt = policyChanges(withOverrides(seen, subscription.overrides), box.policy).map(
    ({ subject }) => subject,
  );
  const acknowledge = (): void =>
    void saveChanges([
      editSubscription(subscription.id, { policySeenAt: latestPolicyChange(plan) }),
    ]);
  return (
    <Notice title={t('changed.title')} testID="policy-news">
      {policyChanges(seen, plan.policy).map(({ subject, before, after }) => (
        <Column key={subject} gap="none">
          {before && (
            <Txt type="small" ink="faint">
              {t(after ? 'policy:before' : 'policy:removed', { text: before })}
            </Txt>
          )}
          {after && <Txt type="smallStrong">{t('policy:after', { text: after })}</Txt>}
          {!felt.includes(subject) && <Txt type="small">{t('changed.yours')}</Txt>}
        </Column>
      ))}
      <Action label={t('changed.seen')} onPress={acknowledge} />
    </Notice>
  );
}
