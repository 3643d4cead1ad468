import { space } from '@bookbox/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlainView } from '../../platform/plainViews';
import { FilterChip } from '../FilterChip';
import { Labelled, type LabelledProps } from './Labelled';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceBoxProps<Value> extends LabelledProps {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One of a few choices, all in view. */
export function ChoiceBox<Value>({
  choices,
  value,
  onChange,
  ...labels
}: ChoiceBoxProps<Value>): ReactElement {
  return (
    <Labelled {...labels}>
      <PlainView role="radiogroup" aria-label={labels.label} style={styles.chips}>
        {choices.map((choice) => (
          <FilterChip
            key={choice.label}
            role="radio"
            label={choice.label}
            on={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </PlainView>
    </Labelled>
  );
}

export interface MultiChoiceBoxProps<Value> extends LabelledProps {
  choices: readonly Choice<Value>[];
  value: readonly Value[];
  onChange(values: Value[]): void;
}

/** Any of a few choices, reported in the order they are listed. */
export function MultiChoiceBox<Value>({
  choices,
  value,
  onChange,
  ...labels
}: MultiChoiceBoxProps<Value>): ReactElement {
  const toggle = (tapped: Value): void =>
    onChange(
      choices.map((choice) => choice.value).filter((v) => value.includes(v) !== (v === tapped)),
    );
  return (
    <Labelled {...labels}>
      <PlainView role="group" aria-label={labels.label} style={styles.chips}>
        {choices.map((choice) => (
          <FilterChip
            key={String(choice.value)}
            label={choice.label}
            on={value.includes(choice.value)}
            onPress={() => toggle(choice.value)}
          />
        ))}
      </PlainView>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
