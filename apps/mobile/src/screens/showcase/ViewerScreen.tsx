import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditionOfCopy } from '../../api/records';
import { Blank } from '../../components/Blank';
import { GonePage } from '../../components/GonePage';
import { ScreenPage } from '../../components/ScreenPage';
import { titleLabel } from '../../features/library/bookLabels';
import { useShownPhotos } from '../../features/photos/useCopyPhotos';
import { BookViewer } from '../../features/viewer/BookViewer';

export function ViewerScreen({ route }: StaticScreenProps<{ copyId: string }>): ReactElement {
  const { t } = useTranslation(['viewer', 'photos']);
  const { t: libraryText } = useTranslation('library');
  const navigation = useNavigation();
  const { copyId } = route.params;
  const edition = useEditionOfCopy(copyId);
  const photos = useShownPhotos(copyId);
  if (!edition) return <GonePage title={t('title')} />;

  const hasPhotos = Object.keys(photos.faces).length > 0;
  return (
    <ScreenPage fill={hasPhotos} title={titleLabel(edition, libraryText)} caption={t('title')}>
      {hasPhotos ? (
        <BookViewer {...photos} />
      ) : (
        <Blank
          icon={Rotate3d}
          title={t('empty.title')}
          body={t('empty.body')}
          action={{
            label: t('photos:start'),
            onPress: () => navigation.navigate('PhotoCapture', { copyId }),
          }}
        />
      )}
    </ScreenPage>
  );
}
