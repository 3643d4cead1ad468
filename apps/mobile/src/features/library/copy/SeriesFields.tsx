import { type CopyFormInput, suggestNames } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../../api/records';
import { Action } from '../../../components/Action';
import { FormText } from '../../../components/fields/formFields';
import { Column, Inline } from '../../../components/Flex';

/** Offers the user's own series while one is typed, so that it is not entered twice. */
export function SeriesFields(): ReactElement {
  const { t } = useTranslation('library');
  const { control, setValue } = useFormContext<CopyFormInput>();
  const typed = useWatch({ control, name: 'seriesName' });
  const suggestions = suggestNames(useRecords('series'), typed);
  return (
    <Column gap="none">
      <Inline top>
        <Column grow>
          <FormText name="seriesName" label={t('form.series')} autoCapitalize="words" />
        </Column>
        <Column style={styles.position}>
          <FormText name="seriesIndex" label={t('form.seriesIndex')} inputMode="decimal" />
        </Column>
      </Inline>
      <Inline wrap>
        {suggestions.map((name) => (
          <Action
            key={name}
            kind="quiet"
            label={name}
            onPress={() => setValue('seriesName', name, { shouldDirty: true })}
          />
        ))}
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({ position: { width: '32%' } });
