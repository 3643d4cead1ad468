import { corners, space } from '@bookbox/design';
import type { Decision } from '@bookbox/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { useTints } from '../../components/tints';
import { Touch } from '../../components/Touch';
import { Txt } from '../../components/Txt';
import { DECISION_LOOKS } from './decisionLook';

interface Props {
  decision: Decision;
  label: string;
  /** Left out where the button is an answer rather than one of a set. */
  chosen?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ChoiceButton({ decision, label, chosen, disabled, onPress }: Props): ReactElement {
  const { tone, icon } = DECISION_LOOKS[decision];
  const tint = useTints()[chosen ? tone : 'neutral'];
  return (
    <Touch
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      disabled={disabled}
      onPress={chosen ? undefined : onPress}
      style={[styles.button, tint]}
    >
      {chosen && <Glyph icon={icon} ink={tone} size={16} />}
      <Txt type="strong" ink={chosen ? tone : 'plain'}>
        {label}
      </Txt>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: '30%',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: corners.card,
  },
});
