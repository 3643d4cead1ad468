import { space } from '@bookbox/design';
import {
  BOOK_SIDES,
  bookShape,
  type BookSide,
  faceOnSide,
  facingSide,
  opensInJacket,
  type Pose,
  poseShowing,
  turnBook,
} from '@bookbox/rules';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconAction } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { FilterChip } from '../../components/FilterChip';
import { Column, Inline } from '../../components/Flex';
import { lazyModule } from '../../components/lazyModule';
import { Txt } from '../../components/Txt';
import type { ShownPhotos } from '../photos/useCopyPhotos';
import { SideChips } from './SideChips';
import { useFaceImages } from './useFaceImages';

const useTurntable = lazyModule(() => import('./Turntable'));

/** Shows the front with both of the edges that may be sprayed. */
const FIRST_POSE: Pose = { yaw: -35, pitch: 15 };
const STEP = 30;

export function BookViewer({ faces, credit }: ShownPhotos): ReactElement {
  const { t } = useTranslation(['viewer', 'photos', 'common']);
  const { module, failed } = useTurntable();
  const images = useFaceImages(faces);
  const [jacket, setJacket] = useState(opensInJacket(faces));
  const [pose, setPose] = useState(FIRST_POSE);
  const [cannotDraw, setCannotDraw] = useState(false);
  const turn = useCallback((by: Pose) => setPose((from) => turnBook(from, by)), []);
  const show = useCallback((side: BookSide) => setPose((from) => poseShowing(side, from)), []);

  if (failed || cannotDraw) {
    const reason = failed ? 'notLoaded' : 'noGraphics';
    return (
      <Column style={styles.page}>
        <Blank
          icon={MonitorX}
          tone="caution"
          title={t(`${reason}.title`)}
          body={t(`${reason}.body`)}
          action={
            failed ? undefined : { label: t('common:retry'), onPress: () => setCannotDraw(false) }
          }
        />
      </Column>
    );
  }

  const sides = Object.fromEntries(
    BOOK_SIDES.map((side) => {
      const face = faceOnSide(side, jacket);
      return [side, (face && images[face].uri) ?? null];
    }),
  ) as Record<BookSide, string | null>;
  const facing = facingSide(pose);
  const face = faceOnSide(facing, jacket);
  const note = !face ? 'never' : !faces[face] ? 'missing' : images[face].failed && 'notLoaded';

  return (
    <Column grow gap="sm" style={styles.page}>
      {credit && (
        <Txt type="small" ink="faint" centred>
          {t('photos:credit', { name: credit })}
        </Txt>
      )}
      {module ? (
        <module.Turntable
          scene={{ ...bookShape(faces), ...sides, ...pose }}
          onTurn={turn}
          onFailure={() => setCannotDraw(true)}
        />
      ) : (
        <ActivityIndicator aria-label={t('common:loading')} style={styles.waiting} />
      )}
      <Txt type="small" ink="faint" centred aria-live="polite">
        {t(`notes.${note || 'shown'}`)}
      </Txt>
      <Inline spread>
        <IconAction
          icon={ArrowLeft}
          label={t('left')}
          onPress={() => turn({ yaw: -STEP, pitch: 0 })}
        />
        <FilterChip label={t('jacket')} on={jacket} onPress={() => setJacket(!jacket)} />
        <IconAction
          icon={ArrowRight}
          label={t('right')}
          onPress={() => turn({ yaw: STEP, pitch: 0 })}
        />
      </Inline>
      <SideChips facing={facing} onShow={show} />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.page, paddingBottom: space.md },
  waiting: { flex: 1 },
});
