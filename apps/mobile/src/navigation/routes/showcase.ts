import { ShelfViewScreen } from '../../screens/showcase/ShelfViewScreen';
import { ViewerScreen } from '../../screens/showcase/ViewerScreen';

export const showcaseRoutes = {
  Viewer: { screen: ViewerScreen, path: 'copies/:copyId/3d' },
  ShelfView: { screen: ShelfViewScreen, path: 'shelf-view' },
};
