import type { Reveal } from '@bookbox/schemas';
import { t } from 'i18next';
import { errorMessage } from '../../api/http';
import { createDeviceStore } from '../../state/deviceStore';
import { showToast } from '../../state/toasts';

const usePeeks = createDeviceStore('peeks', { ids: [] as string[] });

export function useIsCovered({ id, spoiler }: Reveal): boolean {
  return usePeeks(({ ids }) => spoiler && !ids.includes(id));
}

export function peek({ id }: Reveal): void {
  usePeeks
    .setState(({ ids }) => ({ ids: [...ids, id] }))
    .catch((error) =>
      showToast({ tone: 'error', text: t('session:notSaved', { reason: errorMessage(error) }) }),
    );
}
