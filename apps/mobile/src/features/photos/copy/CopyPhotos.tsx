import { space } from '@bookbox/design';
import { type Face, FACES } from '@bookbox/schemas';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Action } from '../../../components/Action';
import { Inline } from '../../../components/Flex';
import { Part } from '../../../components/Part';
import { Txt } from '../../../components/Txt';
import { useCopyPhotos, useShownPhotos } from '../useCopyPhotos';
import { FaceTile } from './FaceTile';
import { PhotoSheet } from './PhotoSheet';
import { Sharing } from './Sharing';
import { UploadNotice } from './UploadNotice';

/** The Photos section of a copy's screen. */
export const CopyPhotos = memo(function CopyPhotos({ copyId }: { copyId: string }): ReactElement {
  const { t } = useTranslation(['photos', 'viewer']);
  const navigation = useNavigation();
  const own = Object.values(useCopyPhotos(copyId));
  const { faces, credit } = useShownPhotos(copyId);
  const [openFace, setOpenFace] = useState<Face | null>(null);
  const open = openFace && faces[openFace];
  const hasOwn = own.length > 0;
  const capture = (face?: Face): void => {
    setOpenFace(null);
    navigation.navigate('PhotoCapture', face ? { copyId, face } : { copyId });
  };

  return (
    <Part
      title={t('title')}
      action={
        hasOwn && <Txt type="caption">{t('progress', { at: own.length, total: FACES.length })}</Txt>
      }
    >
      {!hasOwn && (
        <Txt type="small" ink="faint">
          {credit ? t('credit', { name: credit }) : t('none')}
        </Txt>
      )}
      {(hasOwn || credit) && (
        <Inline wrap top gap="none" style={styles.tiles}>
          {FACES.filter((face) => hasOwn || faces[face]).map((face) => (
            <FaceTile
              key={face}
              face={face}
              photo={faces[face]}
              onPress={() => (faces[face] ? setOpenFace(face) : capture(face))}
            />
          ))}
        </Inline>
      )}
      {(hasOwn || credit) && (
        <Action
          icon={Rotate3d}
          label={t('viewer:open')}
          onPress={() => navigation.navigate('Viewer', { copyId })}
        />
      )}
      <UploadNotice photos={own} />
      {own.length < FACES.length && (
        <Action icon={Camera} label={t(hasOwn ? 'resume' : 'start')} onPress={() => capture()} />
      )}
      {hasOwn && <Sharing copyId={copyId} photos={own} />}
      {open && (
        <PhotoSheet
          photo={open}
          onRetake={() => capture(open.face)}
          onClose={() => setOpenFace(null)}
        />
      )}
    </Part>
  );
});

const styles = StyleSheet.create({ tiles: { marginHorizontal: -space.xs } });
