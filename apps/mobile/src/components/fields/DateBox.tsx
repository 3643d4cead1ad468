import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateInput } from '../../platform/DateInput';
import { usePalette } from '../../theme/palette';
import { IconAction } from '../Action';
import { Column, Inline } from '../Flex';
import { FIELD_TEXT, Labelled, useFieldStyles, type LabelledProps } from './Labelled';

export interface DateBoxProps extends LabelledProps {
  value: string | null;
  optional?: boolean;
  onChange(date: string | null): void;
}

export function DateBox({ value, optional, onChange, ...labels }: DateBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const textStyle = { ...FIELD_TEXT, color: usePalette().ink };
  return (
    <Labelled {...labels}>
      <Inline gap="none" top style={[styles.box, labels.error ? styles.wrong : null]}>
        <Column gap="none" grow>
          <DateInput
            label={labels.label}
            value={value}
            placeholder={t('choose')}
            textStyle={textStyle}
            onChange={onChange}
          />
        </Column>
        {optional && value ? (
          <IconAction
            kind="quiet"
            icon={X}
            label={t('clearField', { label: labels.label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Inline>
    </Labelled>
  );
}
