import { space } from '@bookbox/design';
import { BOOK_SIDES, type BookSide } from '@bookbox/rules';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { Inline } from '../../components/Flex';

interface Props {
  facing: BookSide;
  onShow(side: BookSide): void;
}

const OFFERED = BOOK_SIDES.filter((side) => side !== 'bottom');

export const SideChips = memo(function SideChips({ facing, onShow }: Props): ReactElement {
  const { t } = useTranslation('viewer');
  return (
    <Inline wrap gap="xs" role="radiogroup" aria-label={t('show')} style={styles.chips}>
      {OFFERED.map((side) => (
        <FilterChip
          key={side}
          role="radio"
          label={t(`sides.${side}`)}
          on={side === facing}
          onPress={() => onShow(side)}
        />
      ))}
    </Inline>
  );
});

const styles = StyleSheet.create({
  chips: { justifyContent: 'center', marginHorizontal: -space.lg },
});
