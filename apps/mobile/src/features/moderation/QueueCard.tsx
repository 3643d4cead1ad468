import type { QueueItem } from '@bookbox/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api/http';
import { useRuling } from '../../api/moderation';
import { Action } from '../../components/Action';
import { Inline } from '../../components/Flex';
import { Panel } from '../../components/Panel';
import { showToast } from '../../state/toasts';
import { PhotoForReview } from '../photos/PhotoForReview';
import { ProposalDetails } from './ProposalDetails';
import { RejectSheet } from './RejectSheet';

function showFailure(error: unknown): void {
  showToast({ tone: 'error', text: errorMessage(error) });
}

export function QueueCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation('catalog');
  const { mutateAsync, isPending } = useRuling();
  const [rejecting, setRejecting] = useState(false);
  return (
    <Panel testID="queue-item">
      {item.kind === 'proposal' && <ProposalDetails item={item} />}
      {item.kind === 'photo' && <PhotoForReview item={item} />}
      <Inline>
        <Action
          grow
          label={t('moderation.reject')}
          disabled={isPending}
          onPress={() => setRejecting(true)}
        />
        <Action
          grow
          kind="main"
          label={t('moderation.approve')}
          busy={isPending}
          disabled={item.kind === 'proposal' && item.obstacle !== null}
          onPress={() => void mutateAsync({ id: item.id, verdict: 'approve' }).catch(showFailure)}
        />
      </Inline>
      {rejecting && <RejectSheet id={item.id} onClose={() => setRejecting(false)} />}
    </Panel>
  );
}
