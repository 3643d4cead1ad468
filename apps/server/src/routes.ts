import { addAccountRoutes } from './account/routes';
import { addSignInRoutes } from './auth/routes';
import { openCatalog } from './catalog/open';
import type { Api } from './http/api';
import { addStatusRoutes } from './http/status';
import { addWebApp } from './http/webApp';
import { addIsbnRoutes } from './isbn/routes';
import { addPhotoRoutes } from './photos/routes';
import { addRecordRoutes } from './records/routes';
import { addMembershipRoutes } from './membership/routes';
import { addModerationRoutes } from './moderation/routes';
import type { Services } from './services';

type Area = (api: Api, services: Services) => void;

export const publicAreas: Area[] = [addStatusRoutes, addWebApp, addSignInRoutes];

/** These run only for a signed-in user, who is `c.var.account`. */
// prettier-ignore
export const signedInAreas: Area[] = [
  addAccountRoutes,
  addPhotoRoutes,
  addRecordRoutes,
  addIsbnRoutes,
  addMembershipRoutes,
  openCatalog,
  addModerationRoutes,
];
