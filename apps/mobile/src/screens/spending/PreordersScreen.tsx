import { space } from '@bookbox/design';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAction } from '../../components/Action';
import { Blank } from '../../components/Blank';
import { FilterChip } from '../../components/FilterChip';
import { Inline } from '../../components/Flex';
import { ScreenPage } from '../../components/ScreenPage';
import { PageList } from '../../components/PageList';
import { PreorderCard } from '../../features/preorders/PreorderCard';
import { usePreorders } from '../../features/preorders/usePreorders';

const LISTS = ['ordered', 'wishlist'] as const;
const ICONS = { ordered: Truck, wishlist: Heart };

export function PreordersScreen(): ReactElement {
  const { t } = useTranslation('preorders');
  const navigation = useNavigation();
  const entries = usePreorders();
  const [shown, setShown] = useState<(typeof LISTS)[number]>('ordered');
  const lists = useMemo(
    () => ({
      ordered: entries.filter(({ preorder }) => preorder.status !== 'wishlist'),
      wishlist: entries.filter(({ preorder }) => preorder.status === 'wishlist'),
    }),
    [entries],
  );
  const add = {
    label: t(`lists.${shown}.add`),
    onPress: () => navigation.navigate('PreorderForm', { status: shown }),
  };
  const isEmpty = lists[shown].length === 0;
  return (
    <ScreenPage
      fill
      title={t('title')}
      actions={!isEmpty && <IconAction kind="main" icon={Plus} {...add} />}
    >
      <Inline wrap role="radiogroup" aria-label={t('show')} style={styles.lists}>
        {LISTS.map((list) => (
          <FilterChip
            key={list}
            role="radio"
            label={t(`lists.${list}.name`)}
            count={lists[list].length}
            on={list === shown}
            onPress={() => setShown(list)}
          />
        ))}
      </Inline>
      <PageList
        key={shown}
        data={lists[shown]}
        keyExtractor={({ preorder }) => preorder.id}
        renderItem={({ item }) => <PreorderCard {...item} />}
        ListEmptyComponent={
          <Blank
            icon={ICONS[shown]}
            title={t(`lists.${shown}.empty`)}
            body={t(`lists.${shown}.emptyBody`)}
            action={add}
          />
        }
      />
    </ScreenPage>
  );
}

const styles = StyleSheet.create({
  lists: { paddingHorizontal: space.page, paddingBottom: space.xs },
});
