import { formatMoney, type AgendaItem } from '@bookbox/rules';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryRow } from '../../components/EntryRow';
import { closingLabel, instantLabel } from '../../locales/dates';
import { KIND_LOOKS } from './kindLooks';

function detailsOf(item: AgendaItem, zone: string, t: TFunction<'calendar'>): string[] {
  switch (item.kind) {
    case 'deadline':
      return [closingLabel(item.closesAt, zone, 'short'), t(`decisions.${item.decision}`)];
    case 'billing':
      return [formatMoney(item.cost.price, item.cost.currency), t(`decisions.${item.decision}`)];
    case 'preorder':
      return [t('expected'), item.store].filter(Boolean);
    default: {
      const from = instantLabel(item.startsAt, zone, 'short');
      if (!item.endsAt) return [from];
      return [t('between', { from, to: instantLabel(item.endsAt, zone, 'short') })];
    }
  }
}

export function AgendaRow({ item, zone }: { item: AgendaItem; zone: string }): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { id, kind } = item;
  const open = (): void => {
    if (kind === 'deadline' || kind === 'billing') navigation.navigate('Subscription', { id });
    else if (kind === 'preorder') navigation.navigate('PreorderForm', { id });
    else navigation.navigate('Sales', { id });
  };
  return (
    <EntryRow
      icon={KIND_LOOKS[kind].icon}
      iconInk={KIND_LOOKS[kind].ink}
      title={item.title}
      detail={[t(`kinds.${kind}`), ...detailsOf(item, zone, t)].join(' · ')}
      onPress={open}
    />
  );
}
