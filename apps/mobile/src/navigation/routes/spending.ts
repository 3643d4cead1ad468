import { PreorderFormScreen } from '../../screens/spending/PreorderFormScreen';
import { PreordersScreen } from '../../screens/spending/PreordersScreen';

export const spendingRoutes = {
  Preorders: { screen: PreordersScreen, path: 'preorders' },
  PreorderForm: { screen: PreorderFormScreen, path: 'preorder' },
};
