import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Stack } from '../layout';
import { GroupCell } from '../ListGroup';
import { space } from '../theme';
import { ScreenFrame } from './ScreenFrame';

interface Props<Item> {
  /** Scrolls with the list, above its rows. */
  header?: ReactNode;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  empty?: ReactNode;
  onEndReached?: () => void;
  footer?: ReactNode;
}

/** A screen that ends in a virtualised list. */
export function ListScreen<Item extends { id: string }>({
  header,
  items,
  renderItem,
  empty,
  onEndReached,
  footer,
}: Props<Item>): ReactNode {
  return (
    <ScreenFrame footer={footer}>
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupCell first={index === 0} last={index === items.length - 1}>
            {renderItem(item)}
          </GroupCell>
        )}
        ListHeaderComponent={header ? <Stack style={{ marginBottom: space.m }}>{header}</Stack> : null}
        ListEmptyComponent={<View>{empty}</View>}
        onEndReached={onEndReached}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: space.l }}
      />
    </ScreenFrame>
  );
}
