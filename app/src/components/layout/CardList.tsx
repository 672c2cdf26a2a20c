import type {ReactElement, ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import {COLUMN} from './column';

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow(item: Item): ReactNode;
  header?: ReactNode;
  empty: ReactElement | null;
  footer?: ReactElement;
  onEndReached?(): void;
}

/** Any number of rows on one card, in place of a screen's own scrolling. */
export function CardList<Item extends {id: string}>({
  items,
  renderRow,
  header,
  empty,
  footer,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  return (
    <FlatList
      tabIndex={0}
      contentContainerClassName={`${COLUMN} pb-6`}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      windowSize={7}
      data={items}
      ListHeaderComponent={
        header ? <View className="gap-2.5 pb-2.5">{header}</View> : null
      }
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      renderItem={({item, index}) => (
        <View
          className={`bg-card px-4 ${index === 0 ? 'rounded-t-2xl pt-3' : 'pt-1.5'} ${index === items.length - 1 ? 'rounded-b-2xl pb-3' : 'pb-1.5'}`}>
          {renderRow(item)}
        </View>
      )}
    />
  );
}
