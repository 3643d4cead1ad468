import { ScanBatchScreen } from '../../screens/scan/ScanBatchScreen';
import { ScanScreen } from '../../screens/scan/ScanScreen';

export const scanRoutes = {
  Scan: { screen: ScanScreen, path: 'scan' },
  ScanBatch: { screen: ScanBatchScreen, path: 'scan/batch' },
};
