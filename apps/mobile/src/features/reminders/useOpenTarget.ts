import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TapTarget } from '../../platform/notifier/types';

/** Opens what a reminder is about. */
export function useOpenTarget(): (target: TapTarget) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ kind, id }) => {
      if (kind === 'subscription') navigation.navigate('Subscription', { id });
      else if (kind === 'sale') navigation.navigate('Sales', { id });
      else navigation.navigate('Reminders');
    },
    [navigation],
  );
}
