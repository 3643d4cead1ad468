import { rebasePlanEdit, samePolicy } from '@bookbox/rules';
import { MAX_SOURCES, type Plan, type PlanTerms, type Proposal } from '@bookbox/schemas';
import { randomUUID } from 'node:crypto';
import { recordStore } from '../records/store';
import type { Services } from '../services';
import { listEdition } from './editions';
import { UNNAMED_PLAN } from './seed';

function revised(plan: Plan, terms: PlanTerms, sources: string[], now: number): Plan {
  const replaced = { until: new Date(now).toISOString(), policy: plan.policy };
  return {
    ...plan,
    ...terms,
    fixedMonths: terms.cadence === plan.cadence ? plan.fixedMonths : [],
    pastPolicies: samePolicy(plan.policy, terms.policy)
      ? plan.pastPolicies
      : [...plan.pastPolicies, replaced],
    sources: [...new Set([...plan.sources, ...sources])].slice(-MAX_SOURCES),
  };
}

/** Makes a proposal public. The caller has checked that it meets no obstacle. */
export function publishProposal(services: Services, { change, source }: Proposal): void {
  const store = recordStore(services);
  const sources = source ? [source] : [];

  switch (change.type) {
    case 'box': {
      const boxId = change.corrects ?? randomUUID();
      store.putShared('boxes', boxId, { ...store.get(null, 'boxes', boxId), ...change.box });
      if (change.corrects) return;
      const plan = { ...UNNAMED_PLAN, ...change.terms, boxId, sources };
      return store.putShared('plans', randomUUID(), plan);
    }
    case 'policy': {
      const plan = store.get(null, 'plans', change.planId);
      const terms = plan && rebasePlanEdit(change, plan);
      if (terms) store.putShared('plans', plan.id, revised(plan, terms, sources, services.now()));
      return;
    }
    case 'edition':
      return listEdition(services.db, change.edition);
    case 'reveal':
      return store.putShared('reveals', change.corrects ?? randomUUID(), change.reveal);
    case 'sale':
      return store.putShared('saleEvents', change.corrects ?? randomUUID(), change.sale);
    case 'removal':
      return store.putShared(change.kind, change.corrects, null);
  }
}
