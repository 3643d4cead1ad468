import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Action, IconAction } from '../../../components/Action';

/** Below this the title leaves no room for the word "Scan". */
const WORD_FROM_WIDTH = 360;

/** The three ways into the library: as icons for the header, or `spelledOut` while it is empty. */
export const AddActions = memo(function AddActions({
  spelledOut,
}: {
  spelledOut?: boolean;
}): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const Other = spelledOut ? Action : IconAction;
  const Main = spelledOut || width / fontScale >= WORD_FROM_WIDTH ? Action : IconAction;
  const scan = (
    <Main
      kind="main"
      icon={ScanBarcode}
      label={t('scan')}
      onPress={() => navigation.navigate('Scan')}
    />
  );
  return (
    <>
      {spelledOut && scan}
      <Other icon={FileDown} label={t('import')} onPress={() => navigation.navigate('Import')} />
      <Other icon={Plus} label={t('addManually')} onPress={() => navigation.navigate('CopyForm')} />
      {!spelledOut && scan}
    </>
  );
});
