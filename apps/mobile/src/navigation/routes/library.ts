import { CopyFormScreen } from '../../screens/library/CopyFormScreen';
import { CopyScreen } from '../../screens/library/CopyScreen';
import { ImportScreen } from '../../screens/library/ImportScreen';
import { SeriesScreen } from '../../screens/library/SeriesScreen';
import { ShelvesScreen } from '../../screens/library/ShelvesScreen';

export const libraryRoutes = {
  Copy: { screen: CopyScreen, path: 'copies/:id' },
  CopyForm: { screen: CopyFormScreen, path: 'copy-form' },
  Import: { screen: ImportScreen, path: 'import' },
  Shelves: { screen: ShelvesScreen, path: 'shelves' },
  Series: { screen: SeriesScreen, path: 'series' },
};
