import { space } from '@bookbox/design';
import { MEASURES, reviewSchema, type Measure } from '@bookbox/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readRecords, saveChanges } from '../../api/records';
import { MultiChoiceBox } from '../../components/fields/ChoiceBox';

/** The measures are the same for every box, so that their scores can be compared. */
export function MeasurePicker({ measures }: { measures: readonly Measure[] }): ReactElement {
  const { t } = useTranslation('membership');
  const [error, setError] = useState<string>();
  const pick = (picked: Measure[]): void => {
    const problem = reviewSchema.shape.measures.safeParse(picked).error?.issues[0]?.message;
    setError(problem);
    if (problem) return;
    void saveChanges(
      readRecords('subscriptions').map(({ id }) => ({
        op: 'put',
        kind: 'reviews',
        id,
        fields: { subscriptionId: id, measures: picked },
      })),
    );
  };
  return (
    <View style={styles.picker}>
      <MultiChoiceBox
        label={t('review.measures')}
        hint={t('review.measuresHint')}
        error={error}
        choices={MEASURES.map((value) => ({ value, label: t(`measures.${value}`) }))}
        value={measures}
        onChange={pick}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { paddingBottom: space.page } });
