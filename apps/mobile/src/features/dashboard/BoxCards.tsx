import type { BoxState } from '@bookbox/rules';
import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { LIST_LAYOUT } from '../../components/listLayout';
import { BoxCard } from './BoxCard';
import { DashboardTop } from './DashboardTop';

interface Props {
  boxes: readonly BoxState[];
  empty: ReactElement;
}

/** Points of the window's height for each card, once the title and the tabs have had their share. */
const ROOM_PER_CARD = 170;

const keyOf = (box: BoxState): string => box.subscription.id;
const renderBox = ({ item }: { item: BoxState }): ReactElement => <BoxCard box={item} />;

/** A FlatList draws its first screen in one pass, where `PageList` measures and draws again. */
export function BoxCards({ boxes, empty }: Props): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <FlatList
      {...LIST_LAYOUT}
      data={boxes}
      keyExtractor={keyOf}
      renderItem={renderBox}
      initialNumToRender={Math.ceil(height / ROOM_PER_CARD)}
      windowSize={3}
      maxToRenderPerBatch={3}
      ListHeaderComponent={DashboardTop}
      ListEmptyComponent={empty}
    />
  );
}
