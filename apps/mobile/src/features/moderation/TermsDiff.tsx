import type { PlanTerms } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { billingLabel } from '../catalog/labels';
import { policyChanges } from '../policy/sentences';
import { BeforeAfter } from './BeforeAfter';

/** A changed skip link comes first and in red: subscribers sign in wherever it leads. */
export function TermsDiff({
  before,
  after,
}: {
  before: PlanTerms;
  after: PlanTerms;
}): ReactElement {
  const { t } = useTranslation('catalog');
  const changes = policyChanges(before.policy, after.policy);
  const link = changes.find(({ subject }) => subject === 'target');
  return (
    <>
      {link && (
        <Notice
          tone="danger"
          title={t('moderation.linkChanged')}
          text={link.after ? t('moderation.linkChangedBody') : undefined}
        >
          <BeforeAfter {...link} />
        </Notice>
      )}
      <BeforeAfter before={billingLabel(before)} after={billingLabel(after)} />
      {changes.map((change) => change !== link && <BeforeAfter key={change.subject} {...change} />)}
      <BeforeAfter before={before.note} after={after.note} />
    </>
  );
}
