import { space } from '@bookbox/design';
import { boxFigures, type BoxState } from '@bookbox/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useRecordMap, useSettings } from '../../api/records';
import { Panel } from '../../components/Panel';
import { Txt } from '../../components/Txt';
import { PlainView } from '../../platform/plainViews';
import { themed } from '../../theme/palette';
import { useBooks } from '../library/useBooks';
import { COMPARE_ROWS, compareCells } from './compareRows';

/** Four of these fit a 390-point phone. Where they do not, the table scrolls sideways. */
const LEAST_COLUMN = 86;

/** Each row's name sits above its cells, which leaves a phone's width to four boxes. */
export const CompareTable = memo(function CompareTable({
  boxes,
}: {
  boxes: readonly BoxState[];
}): ReactElement {
  const { t } = useTranslation('membership');
  const styles = useStyles();
  const [books, reviews, settings] = [useBooks(), useRecordMap('reviews'), useSettings()];
  const columns = boxes.map((box) => {
    const { id, name } = box.subscription;
    const figures = boxFigures(box, { books, review: reviews.get(id) }, settings);
    return { id, name, cells: compareCells(figures, t) };
  });
  const width = columns.length * LEAST_COLUMN * useWindowDimensions().fontScale;
  const type = columns.length > 2 ? 'smallStrong' : 'strong';
  return (
    <Panel flush>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.scrolled, { width }]}>
        <PlainView role="table" aria-label={t('compare.title')} style={styles.cell}>
          <PlainView role="row" style={styles.row}>
            {columns.map(({ id, name }) => (
              <Txt
                key={id}
                role="columnheader"
                type={type}
                ink="accent"
                numberOfLines={3}
                style={styles.cell}
              >
                {name}
              </Txt>
            ))}
          </PlainView>
          {COMPARE_ROWS.map((row) => (
            <PlainView key={row} role="row" style={[styles.row, styles.ruled]}>
              <Txt role="rowheader" type="caption" style={styles.name}>
                {t(`compare.rows.${row}`)}
              </Txt>
              {columns.map(
                ({
                  id,
                  name,
                  cells: {
                    [row]: { value, detail },
                  },
                }) => (
                  <PlainView
                    key={id}
                    accessible
                    role="cell"
                    aria-label={[
                      name,
                      t(`compare.rows.${row}`),
                      ...(value ? [value, detail] : [t('compare.none')]),
                    ]
                      .filter(Boolean)
                      .join(', ')}
                    style={styles.cell}
                  >
                    {value ? (
                      <Txt type={type}>{value}</Txt>
                    ) : (
                      <Txt type="small" ink="faint">
                        {t('compare.none')}
                      </Txt>
                    )}
                    {value && detail ? (
                      <Txt type="small" ink="faint">
                        {detail}
                      </Txt>
                    ) : null}
                  </PlainView>
                ),
              )}
            </PlainView>
          ))}
        </PlainView>
      </ScrollView>
    </Panel>
  );
});

const useStyles = themed((palette) =>
  StyleSheet.create({
    scrolled: { flexGrow: 1 },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: space.sm,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
    },
    ruled: { borderTopWidth: 1, borderColor: palette.line },
    name: { width: '100%' },
    cell: { flex: 1, minWidth: 1 },
  }),
);
