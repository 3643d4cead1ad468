import type { Proposal } from '@bookbox/schemas';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveChanges, useRecords } from '../../api/records';
import { AskSheet } from '../../components/AskSheet';
import { Blank } from '../../components/Blank';
import { ScreenPage } from '../../components/ScreenPage';
import { PageList } from '../../components/PageList';
import { ProposalCard } from '../../features/catalog/ProposalCard';

const sentAt = ({ proposedAt }: Proposal): number =>
  proposedAt ? Date.parse(proposedAt) : Number.MAX_VALUE;

export function ProposalsScreen(): ReactElement {
  const { t } = useTranslation('catalog');
  const proposals = [...useRecords('proposals')].sort((a, b) => sentAt(b) - sentAt(a));
  const [withdrawing, setWithdrawing] = useState<string>();

  function withdraw(id: string): void {
    setWithdrawing(undefined);
    void saveChanges([{ op: 'delete', kind: 'proposals', id }]);
  }
  return (
    <ScreenPage fill title={t('proposals.title')}>
      <PageList
        data={proposals}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProposalCard proposal={item} onWithdraw={() => setWithdrawing(item.id)} />
        )}
        ListEmptyComponent={
          <Blank icon={Inbox} title={t('proposals.emptyTitle')} body={t('proposals.emptyBody')} />
        }
      />
      {withdrawing && (
        <AskSheet
          destructive
          title={t('proposals.withdrawTitle')}
          body={t('proposals.withdrawBody')}
          confirmLabel={t('proposals.withdraw')}
          onConfirm={() => withdraw(withdrawing)}
          onClose={() => setWithdrawing(undefined)}
        />
      )}
    </ScreenPage>
  );
}
