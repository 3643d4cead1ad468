import { corners as radii, overlayColours, TOUCH_TARGET } from '@bookbox/design';
import type { Point } from '@bookbox/imaging';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { IconAction } from '../../../components/Action';
import { Column, Inline } from '../../../components/Flex';
import { CornerHandle } from './CornerHandle';
import { fitInside, type Framing, moveCorner, turnClockwise, WHOLE_PICTURE } from './framing';
import { Outline } from './Outline';
import type { Shot } from './useShot';
import { useMeasured } from './useMeasured';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const NUDGE = 0.005;
const NUDGES = [
  ['left', ArrowLeft, -NUDGE, 0],
  ['up', ArrowUp, 0, -NUDGE],
  ['down', ArrowDown, 0, NUDGE],
  ['right', ArrowRight, NUDGE, 0],
] as const;

interface Props {
  shot: Shot;
  onChange(framing: Framing): void;
}

/** A corner moves by dragging, or by choosing it and then tapping its place or the arrows. */
export function CropEditor({ shot, onChange }: Props): ReactElement {
  const { t } = useTranslation('photos');
  const { picture, previewUri, framing } = shot;
  const [room, measure] = useMeasured();
  const [selected, setSelected] = useState<number | null>(null);
  const isSideways = framing.turns % 2 === 1;
  const aspect = (picture.width / picture.height) ** (isSideways ? -1 : 1);
  const size = room && fitInside(aspect, room);
  const moveSelected = (to: (from: Point) => Point): void => {
    if (selected !== null) onChange(moveCorner(framing, selected, to(framing.corners[selected]!)));
  };

  return (
    <Column gap="sm" grow>
      <View style={styles.stage}>
        <View style={styles.room} onLayout={measure}>
          {size && (
            <View role="radiogroup" aria-label={t('crop.corners')} style={[size, styles.centred]}>
              <Image
                aria-hidden
                source={{ uri: previewUri }}
                style={[
                  styles.picture,
                  isSideways ? { width: size.height, height: size.width } : size,
                  { transform: [{ rotate: `${framing.turns * 90}deg` }] },
                ]}
              />
              <Outline kind="crop" corners={framing.corners} size={size} />
              <View
                style={StyleSheet.absoluteFill}
                onStartShouldSetResponder={() => true}
                onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
                  moveSelected(() => [locationX / size.width, locationY / size.height])
                }
              />
              {CORNER_NAMES.map((name, index) => (
                <CornerHandle
                  key={name}
                  label={t(`crop.${name}`)}
                  point={framing.corners[index]!}
                  size={size}
                  selected={index === selected}
                  onSelect={() => setSelected(index)}
                  onMove={(point) => onChange(moveCorner(framing, index, point))}
                />
              ))}
            </View>
          )}
        </View>
      </View>
      <Inline spread gap="none">
        {NUDGES.map(([name, icon, across, down]) => (
          <IconAction
            key={name}
            icon={icon}
            label={t(`crop.${name}`)}
            disabled={selected === null}
            onPress={() => moveSelected(([u, v]) => [u + across, v + down])}
          />
        ))}
        <IconAction
          icon={RotateCw}
          label={t('crop.turn')}
          onPress={() => onChange(turnClockwise(framing))}
        />
        <IconAction
          icon={Maximize}
          label={t('crop.whole')}
          onPress={() => onChange({ ...framing, corners: WHOLE_PICTURE })}
        />
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for a handle on the picture's border.
  stage: {
    flex: 1,
    padding: TOUCH_TARGET / 2,
    borderRadius: radii.card,
    backgroundColor: overlayColours.ground,
  },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute' },
});
