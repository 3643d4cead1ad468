import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { DashboardScreen } from '../screens/skips/DashboardScreen';

/** In the order they are shown. */
export const tabRoutes = {
  Dashboard: { screen: DashboardScreen, path: 'dashboard', icon: LayoutDashboard },
  Library: { screen: LibraryScreen, path: 'library', icon: LibraryBig },
};
