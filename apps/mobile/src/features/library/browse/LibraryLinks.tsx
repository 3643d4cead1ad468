import { space } from '@bookbox/design';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Action } from '../../../components/Action';
import { Inline } from '../../../components/Flex';

interface Props {
  shelfId: string | null;
  onSelect(): void;
}

export const LibraryLinks = memo(function LibraryLinks({ shelfId, onSelect }: Props): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  return (
    <Inline wrap gap="none" style={styles.links}>
      <Action
        kind="quiet"
        label={t('shelves.title')}
        onPress={() => navigation.navigate('Shelves')}
      />
      <Action
        kind="quiet"
        label={t('series.title')}
        onPress={() => navigation.navigate('Series')}
      />
      <Action
        kind="quiet"
        label={t('shelfView')}
        onPress={() => navigation.navigate('ShelfView', shelfId ? { shelfId } : {})}
      />
      <Action kind="quiet" label={t('select.start')} onPress={onSelect} style={styles.last} />
    </Inline>
  );
});

const styles = StyleSheet.create({
  links: { marginHorizontal: -space.sm },
  last: { marginLeft: 'auto' },
});
