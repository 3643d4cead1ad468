import { AddSubscriptionScreen } from '../../screens/skips/AddSubscriptionScreen';
import { EditSubscriptionScreen } from '../../screens/skips/EditSubscriptionScreen';
import { NewSubscriptionScreen } from '../../screens/skips/NewSubscriptionScreen';
import { PastBoxesScreen } from '../../screens/skips/PastBoxesScreen';
import { SkipFlowScreen } from '../../screens/skips/SkipFlowScreen';
import { SubscriptionScreen } from '../../screens/skips/SubscriptionScreen';

export const skipRoutes = {
  AddSubscription: { screen: AddSubscriptionScreen, path: 'add-box' },
  NewSubscription: { screen: NewSubscriptionScreen, path: 'add-box/details' },
  Subscription: { screen: SubscriptionScreen, path: 'subscriptions/:id' },
  EditSubscription: { screen: EditSubscriptionScreen, path: 'subscriptions/:id/edit' },
  PastBoxes: { screen: PastBoxesScreen, path: 'subscriptions/:id/past' },
  SkipFlow: { screen: SkipFlowScreen, path: 'subscriptions/:id/skip/:month' },
};
