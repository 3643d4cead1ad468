import { space } from '@bookbox/design';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { usePalette } from '../../theme/palette';
import { IconAction } from '../Action';
import { Inline } from '../Flex';
import { Glyph } from '../Glyph';
import { useFieldStyles } from './Labelled';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchBox({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const field = useFieldStyles();
  return (
    <Inline gap="xs" style={[field.box, styles.row]}>
      <Glyph icon={Search} ink="faint" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().faintInk}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[field.text, styles.input]}
      />
      {value ? (
        <IconAction kind="quiet" icon={X} label={t('clear')} onPress={() => onChange('')} />
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.md },
  input: { flex: 1, minWidth: 0, paddingLeft: space.xs },
});
