import { CompareScreen } from '../../screens/membership/CompareScreen';
import { MembershipScreen } from '../../screens/membership/MembershipScreen';
import { ReviewScreen } from '../../screens/membership/ReviewScreen';

export const membershipRoutes = {
  Membership: { screen: MembershipScreen, path: 'membership' },
  Review: { screen: ReviewScreen, path: 'review' },
  Compare: { screen: CompareScreen, path: 'compare' },
};
