import type { ProposedChange } from '@bookbox/schemas';
import { useTranslation } from 'react-i18next';
import { newId, saveChanges, useAccount } from '../../api/records';
import { showToast } from '../../state/toasts';

export interface Draft {
  change: ProposedChange;
  source?: string | null;
}

export function useIsMaintainer(): boolean {
  return useAccount().role === 'maintainer';
}

export function usePropose(): (draft: Draft) => Promise<boolean> {
  const { t } = useTranslation('catalog');
  const direct = useIsMaintainer();
  return async (fields) => {
    const saved = await saveChanges([{ op: 'put', kind: 'proposals', id: newId(), fields }]);
    if (saved) showToast({ text: t(direct ? 'propose.published' : 'propose.sent') });
    return saved;
  };
}
