import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const ItemCountContext = createContext({ current: 0 });

function GuardedCell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }): ReactElement {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}

/**
 * FlashList 2.0 throws "index out of bounds, not enough layouts" when a row reports its layout
 * after `data` has shrunk. This list drops such a report, and so keeps its scroll position.
 */
export function GuardedFlashList<Item>(props: FlashListProps<Item>): ReactElement {
  const itemCount = props.data?.length ?? 0;
  // A ref, because the late report comes from a cell that has not rendered again.
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList {...props} CellRendererComponent={GuardedCell} />
    </ItemCountContext>
  );
}
