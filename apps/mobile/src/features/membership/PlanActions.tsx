import { MEMBERSHIP_PLANS, type Entitlement } from '@bookbox/schemas';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api/http';
import { useCanPurchase, useMembershipRequest, type MembershipRequest } from '../../api/membership';
import { Action } from '../../components/Action';
import { Column } from '../../components/Flex';
import { LoadingRows } from '../../components/LoadingRows';
import { Notice } from '../../components/Notice';
import { showToast } from '../../state/toasts';

export function PlanActions({ isMember }: { isMember: boolean }): ReactElement {
  const { t } = useTranslation(['membership', 'common']);
  const { data: canPurchase, error, refetch } = useCanPurchase();
  const request = useMembershipRequest();

  const report = (result: Entitlement, name: MembershipRequest): void => {
    const without = name === 'revoke' ? 'done.ended' : 'done.notFound';
    showToast({ text: t(result.isMember ? 'done.member' : without) });
  };
  const action = (
    name: MembershipRequest,
    kind?: ComponentProps<typeof Action>['kind'],
  ): ReactElement => (
    <Action
      key={name}
      kind={kind}
      label={t(`requests.${name}`)}
      busy={request.isPending && request.variables === name}
      disabled={request.isPending}
      onPress={() => request.mutate(name, { onSuccess: report })}
    />
  );

  if (canPurchase === undefined) {
    if (!error) return <LoadingRows />;
    return (
      <Notice tone="danger" title={t('plansFailed')} text={errorMessage(error)}>
        <Action label={t('common:retry')} onPress={() => void refetch()} />
      </Notice>
    );
  }
  return (
    <Column>
      <Notice text={t(canPurchase ? 'noPayment' : 'byOperator')} />
      {request.error && (
        <Notice tone="danger" title={t('requestFailed')} text={errorMessage(request.error)} />
      )}
      {canPurchase &&
        !isMember &&
        MEMBERSHIP_PLANS.map((plan) => action(plan, plan === 'annual' ? 'main' : 'plain'))}
      {canPurchase && isMember && action('revoke')}
      {!isMember && action('restore', 'quiet')}
    </Column>
  );
}
