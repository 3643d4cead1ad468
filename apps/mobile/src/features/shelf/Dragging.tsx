import { type Book, bookAt, dropAt } from '@bookbox/rules';
import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatest } from '../../platform/camera/useLatest';
import { HOLD_MS, useScrollLock } from '../../platform/listDrag';
import { themed } from '../../theme/palette';
import type { RowScroll } from './RowScroll';
import { StandingBook } from './StandingBook';

interface Props extends PropsWithChildren {
  row: readonly Book[];
  starts: readonly number[];
  scroll: RowScroll;
  onMove(copyId: string, to: number): void;
}

/** Within this many points of either side, the row scrolls under the carried book. */
const EDGE = 48;
/** Points a frame, for each point into the edge. */
const EDGE_SPEED = 0.4;

/** Lets a book of the row inside it be carried to another place. A bar shows where it will go. */
export function Dragging({ row, starts, scroll, onMove, children }: Props): ReactElement {
  const styles = useStyles();
  const [carried, setCarried] = useState<Book>();
  const grip = useSharedValue(0);
  const finger = useSharedValue(0);
  const bar = useSharedValue(0);
  const latest = useLatest({ row, starts, onMove });
  // A drag can end before the render that its start caused.
  const [hand] = useState<{ copyId?: string }>({});

  const landing = useCallback(() => {
    const { row, starts } = latest.current;
    const from = row.findIndex(({ copy }) => copy.id === hand.copyId);
    return dropAt(starts, from, scroll.offset + finger.get());
  }, [finger, hand, latest, scroll]);

  const pickUp = useCallback(
    (x: number) => {
      const { row, starts } = latest.current;
      const along = scroll.offset + x;
      const from = bookAt(starts, along);
      const start = starts[from]!;
      if (along < start || along > starts[from + 1]!) return;
      hand.copyId = row[from]?.copy.id;
      grip.set(along - start);
      bar.set(start - scroll.offset);
      setCarried(row[from]);
    },
    [bar, grip, hand, latest, scroll],
  );

  const putDown = useCallback(
    (canceled: boolean) => {
      if (hand.copyId && !canceled) latest.current.onMove(hand.copyId, landing().to);
      hand.copyId = undefined;
      setCarried(undefined);
    },
    [hand, landing, latest],
  );

  useScrollLock(useCallback(() => hand.copyId !== undefined, [hand]));

  useEffect(() => {
    if (!carried) return;
    let frame = requestAnimationFrame(function follow() {
      const x = finger.get();
      const push = Math.min(x - EDGE, 0) + Math.max(x - scroll.viewWidth + EDGE, 0);
      scroll.scrollTo(scroll.offset + Math.round(push * EDGE_SPEED));
      bar.set(landing().gap - scroll.offset);
      frame = requestAnimationFrame(follow);
    });
    return () => cancelAnimationFrame(frame);
  }, [bar, carried, finger, landing, scroll]);

  const pressedAt = useSharedValue(0);
  const drag = usePanGesture({
    activateAfterLongPress: HOLD_MS,
    onBegin: ({ x }) => {
      'worklet';
      pressedAt.set(x);
    },
    onActivate: ({ x }) => {
      'worklet';
      finger.set(x);
      scheduleOnRN(pickUp, pressedAt.get());
    },
    onUpdate: ({ x }) => {
      'worklet';
      finger.set(x);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(putDown, canceled);
    },
  });

  const bookPlace = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.get() - grip.get() }, { scale: 0.9 }],
  }));
  const barPlace = useAnimatedStyle(() => ({ transform: [{ translateX: bar.get() }] }));

  return (
    <GestureDetector gesture={drag} touchAction="manipulation">
      <View testID="draggable" style={styles.frame}>
        {children}
        {carried && (
          <View aria-hidden style={styles.over}>
            <Animated.View testID="carried" style={[styles.book, bookPlace]}>
              <StandingBook book={carried} />
            </Animated.View>
            <Animated.View style={[styles.bar, barPlace]} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    frame: { overflow: 'hidden' },
    over: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    book: {
      position: 'absolute',
      top: -12,
      borderWidth: 2,
      borderColor: palette.ink,
      borderRadius: 5,
    },
    bar: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: -2,
      width: 4,
      backgroundColor: palette.accent.ink,
    },
  }),
);
