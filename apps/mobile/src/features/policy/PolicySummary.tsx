import { hostOf } from '@bookbox/rules';
import type { Plan, SkipPolicy } from '@bookbox/schemas';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '../../components/Action';
import { Column, Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { Tag } from '../../components/Tag';
import { Txt } from '../../components/Txt';
import { openOutside } from '../../platform/outside';
import { policySentences } from './sentences';

interface Props {
  policy: SkipPolicy;
  billingDay: number | null;
  /** Where the policy came from, if from the catalog. */
  plan: Plan | undefined;
}

export const PolicySummary = memo(function PolicySummary({
  policy,
  billingDay,
  plan,
}: Props): ReactElement {
  const { t } = useTranslation('policy');
  return (
    <Panel>
      <Column gap="sm">
        {policySentences(policy, billingDay).map((sentence) => (
          <Txt key={sentence}>{sentence}</Txt>
        ))}
      </Column>
      {plan?.note ? (
        <Txt type="small" ink="faint">
          {plan.note}
        </Txt>
      ) : null}
      {plan && (
        <Inline>
          <Tag tone="caution" label={t('check')} />
        </Inline>
      )}
      {plan && plan.sources.length > 0 && (
        <Inline wrap gap="xs">
          <Txt type="caption">{t('sources', { count: plan.sources.length })}</Txt>
          {plan.sources.map((url, at) => (
            <Action
              key={url}
              kind="quiet"
              role="link"
              icon={ExternalLink}
              label={plan.sources.length > 1 ? String(at + 1) : hostOf(url)}
              aria-label={t('source', { number: at + 1, host: hostOf(url) })}
              onPress={() => void openOutside(url)}
            />
          ))}
        </Inline>
      )}
    </Panel>
  );
});
