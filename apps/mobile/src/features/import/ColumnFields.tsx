import { type ColumnMapping, IMPORT_FIELDS, type ImportTable } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SelectBox } from '../../components/fields/SelectBox';
import { Column, Inline } from '../../components/Flex';

interface Props {
  table: ImportTable;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

export function ColumnFields({ table, mapping, onChange }: Props): ReactElement {
  const { t } = useTranslation('importing');
  const choices = [
    { value: undefined, label: t('columns.unused') },
    ...table.headers.map((header, value) => ({
      value,
      label: header.slice(0, 60) || t('columns.numbered', { number: value + 1 }),
    })),
  ];
  return (
    <Inline wrap top gap="md">
      {IMPORT_FIELDS.map((field) => (
        <Column key={field} style={styles.field}>
          <SelectBox<number | undefined>
            label={t(`columns.fields.${field}`)}
            choices={choices}
            value={mapping[field]}
            onChange={(column) => onChange({ ...mapping, [field]: column })}
          />
        </Column>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ field: { flexBasis: '45%', flexGrow: 1 } });
