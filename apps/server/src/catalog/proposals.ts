import { rebasePlanEdit } from '@bookbox/rules';
import {
  planTermsSchema,
  type Proposal,
  type ProposalItem,
  type ProposedChange,
} from '@bookbox/schemas';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../http/refusal';
import type { QueueSource } from '../moderation/source';
import { findAcrossUsers } from '../records/acrossUsers';
import type { KindRules } from '../records/rules/types';
import { type RecordStore, recordStore } from '../records/store';
import type { Services } from '../services';
import { findListedEdition } from './editions';
import { obstacleTo } from './obstacles';
import { publishProposal } from './publish';

const MOST_PENDING = 100;

function assertPossible(store: RecordStore, change: ProposedChange): void {
  const obstacle = obstacleTo(store, change);
  if (obstacle) throw new Refusal(409, 'conflict', obstacle);
}

export const proposalRules: KindRules<'proposals'> = {
  serverFields: ['status', 'proposedAt', 'reason'],
  beforeWrite({ services, store, account, row, before }) {
    if (before) {
      if (isDeepStrictEqual(row, before)) return {};
      throw new Refusal(409, 'permanent', 'A proposal can be withdrawn, but not changed.');
    }
    const isMaintainer = account.role === 'maintainer';
    if ('corrects' in row.change && !isMaintainer) {
      throw new Refusal(403, 'maintainers_only', 'Only catalog maintainers can do this.');
    }
    assertPossible(store, row.change);
    const proposedAt = new Date(services.now()).toISOString();
    if (isMaintainer) {
      publishProposal(services, row);
      return { proposedAt, status: 'approved' };
    }
    const pending = store
      .list(account.id, 'proposals')
      .filter(({ status }) => status === 'pending');
    if (pending.length >= MOST_PENDING) {
      throw new Refusal(
        409,
        'over_limit',
        `At most ${MOST_PENDING} proposals can wait for review.`,
      );
    }
    return { proposedAt };
  },
};

/** A policy edit is shown against the plan as it is now, which is what approving it would change. */
function asOfNow(store: RecordStore, change: ProposedChange): ProposedChange {
  if (change.type !== 'policy') return change;
  const plan = store.get(null, 'plans', change.planId);
  const after = plan && rebasePlanEdit(change, plan);
  return after ? { ...change, before: planTermsSchema.parse(plan), after } : change;
}

function describe(
  services: Services,
  id: string,
  { id: _ownId, ...proposal }: Proposal,
): ProposalItem {
  const store = recordStore(services);
  const { change } = proposal;
  return {
    kind: 'proposal',
    id,
    proposal: { ...proposal, change: asOfNow(store, change) },
    listedEdition:
      change.type === 'edition' ? findListedEdition(services.db, change.edition.isbn) : null,
    obstacle: obstacleTo(store, change),
  };
}

export const waitingProposals: QueueSource = (services) => {
  const store = recordStore(services);
  return findAcrossUsers(services, 'proposals', 'status', 'pending').map(({ seq, userId, row }) => {
    const id = `proposal-${seq}`;
    return {
      id,
      describe: () => describe(services, id, row),
      decide(verdict) {
        if (verdict.status === 'approved') {
          assertPossible(store, row.change);
          publishProposal(services, row);
        }
        store.setFields(userId, 'proposals', row.id, verdict);
      },
    };
  });
};
