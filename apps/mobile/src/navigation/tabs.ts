import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wallet from 'lucide-react-native/icons/wallet';
import { MoreScreen } from '../screens/account/MoreScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { DashboardScreen } from '../screens/skips/DashboardScreen';
import { DecisionsScreen } from '../screens/skips/DecisionsScreen';
import { SpendingScreen } from '../screens/spending/SpendingScreen';

/** In the order they are shown. */
export const tabRoutes = {
  Dashboard: { screen: DashboardScreen, path: 'dashboard', icon: LayoutDashboard },
  Decisions: { screen: DecisionsScreen, path: 'decisions', icon: ListChecks },
  Calendar: { screen: CalendarScreen, path: 'calendar', icon: CalendarDays },
  Library: { screen: LibraryScreen, path: 'library', icon: LibraryBig },
  Spending: { screen: SpendingScreen, path: 'spending', icon: Wallet },
  More: { screen: MoreScreen, path: 'more', icon: Ellipsis },
};
