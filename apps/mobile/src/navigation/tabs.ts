import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { DashboardScreen } from '../screens/skips/DashboardScreen';

/** In the order they are shown. */
export const tabRoutes = {
  Dashboard: { screen: DashboardScreen, path: 'dashboard', icon: LayoutDashboard },
};
