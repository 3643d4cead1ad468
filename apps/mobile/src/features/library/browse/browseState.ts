import { type BookFilter, type BookOrder, NO_FILTER } from '@bookbox/rules';
import { type NavigationAction, StackActions } from '@react-navigation/native';
import { create } from 'zustand';
import { onSignOut } from '../../../api/session';
import { createDeviceStore } from '../../../state/deviceStore';

export const useBookFilter = create<BookFilter>(() => NO_FILTER);
onSignOut(() => useBookFilter.setState(NO_FILTER));

export const useBookView = createDeviceStore('libraryView', {
  isGrid: true,
  order: 'recent' as BookOrder,
});

/** Returns to the Library tab, showing just these books. */
export function showBooks(
  navigation: { dispatch(action: NavigationAction): void },
  filter: Partial<BookFilter> = {},
): void {
  useBookFilter.setState({ ...NO_FILTER, ...filter });
  navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }));
}
