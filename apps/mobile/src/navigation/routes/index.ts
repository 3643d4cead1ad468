import { communityRoutes } from './community';
import { libraryRoutes } from './library';
import { membershipRoutes } from './membership';
import { scanRoutes } from './scan';
import { skipRoutes } from './skips';
import { photoRoutes } from './photos';
import { spendingRoutes } from './spending';
import { showcaseRoutes } from './showcase';
import { reminderRoutes } from './reminders';

/** Every screen above the tabs, with the path that links to it. One file an area. */
export const stackRoutes = {
  ...skipRoutes,
  ...communityRoutes,
  ...libraryRoutes,
  ...scanRoutes,
  ...membershipRoutes,
  ...photoRoutes,
  ...showcaseRoutes,
  ...spendingRoutes,
  ...reminderRoutes,
};
