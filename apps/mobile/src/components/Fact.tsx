import { memo, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { PlainView } from '../platform/plainViews';
import { Txt, type Ink } from './Txt';

interface Props {
  label: string;
  value: string;
  detail?: string;
  ink?: Ink;
  style?: ViewStyle;
  testID?: string;
}

/** A captioned value. Several share a wrapping `Inline`. */
export const Fact = memo(function Fact({
  label,
  value,
  detail,
  ink,
  style,
  testID,
}: Props): ReactElement {
  return (
    <PlainView accessible style={[styles.fact, style]} testID={testID}>
      <Txt type="caption">{label}</Txt>
      <Txt type="strong" ink={ink}>
        {value}
      </Txt>
      {detail ? (
        <Txt type="small" ink="faint">
          {detail}
        </Txt>
      ) : null}
    </PlainView>
  );
});

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexShrink: 1, gap: 2 } });
