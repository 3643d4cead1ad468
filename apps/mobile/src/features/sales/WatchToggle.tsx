import type { SaleEvent } from '@bookbox/schemas';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { newId, saveChanges, useRecords } from '../../api/records';
import { FilterChip } from '../../components/FilterChip';

export function WatchToggle({ sale }: { sale: SaleEvent }): ReactElement {
  const { t } = useTranslation('community');
  // Two devices can each have made one while apart.
  const watches = useRecords('watches').filter(({ saleEventId }) => saleEventId === sale.id);
  const on = watches.length > 0;
  const toggle = (): Promise<boolean> =>
    saveChanges(
      on
        ? watches.map(({ id }) => ({ op: 'delete', kind: 'watches', id }))
        : [{ op: 'put', kind: 'watches', id: newId(), fields: { saleEventId: sale.id } }],
    );
  return (
    <FilterChip
      role="switch"
      icon={Bell}
      on={on}
      label={t(on ? 'sales.watching' : 'sales.watch')}
      aria-label={t('sales.watchNamed', { name: sale.name })}
      onPress={() => void toggle()}
    />
  );
}
