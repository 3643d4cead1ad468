import { libraryRoutes } from './library';

/** Every screen above the tabs, with the path that links to it. One file an area. */
export const stackRoutes = {
  ...libraryRoutes,
};
