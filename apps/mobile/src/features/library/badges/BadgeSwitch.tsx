import { badgeColours, corners, space } from '@bookbox/design';
import type { BadgeKind } from '@bookbox/rules';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touch } from '../../../components/Touch';
import { Txt } from '../../../components/Txt';
import { PlainView } from '../../../platform/plainViews';
import { usePalette } from '../../../theme/palette';
import { BADGE_LOOKS } from './badgeLooks';

interface Props {
  kind: BadgeKind;
  /** `mixed` when only some of several copies have the badge. */
  on: boolean | 'mixed';
  detail?: string;
  onPress(kind: BadgeKind): void;
}

/** One badge as a tile that a tap switches. It takes the badge's colour, and a tick, while on. */
export const BadgeSwitch = memo(function BadgeSwitch({
  kind,
  on,
  detail,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('library');
  const palette = usePalette();
  const { icon: Icon, colour } = BADGE_LOOKS[kind];
  const Mark = on === 'mixed' ? Minus : Check;
  const color = on === true ? badgeColours.ink : palette.neutral.ink;
  const paint = {
    backgroundColor: on === true ? colour : palette.card,
    borderColor: on ? colour : palette.line,
  };
  return (
    <Touch
      role="checkbox"
      aria-checked={on}
      onPress={() => onPress(kind)}
      style={[styles.tile, paint]}
    >
      <Icon size={22} color={color} aria-hidden />
      <Txt type="smallStrong" centred style={{ color }}>
        {t(`badges.${kind}`)}
      </Txt>
      {detail ? <Txt type="caption">{detail}</Txt> : null}
      {on ? (
        <PlainView style={styles.mark}>
          <Mark size={14} color={color} strokeWidth={3} aria-hidden />
        </PlainView>
      ) : null}
    </Touch>
  );
});

const styles = StyleSheet.create({
  tile: {
    position: 'relative',
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 88,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: corners.card,
  },
  mark: { position: 'absolute', top: space.sm, right: space.sm },
});
