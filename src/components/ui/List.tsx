import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from '@shopify/flash-list';
import type { ComponentProps, ReactElement, Ref } from 'react';
import { Keyboard, View } from 'react-native';

import { SCREEN_MARGIN } from '../../theme/dimensions';

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** The height that the tab bar or the safe area covers. */
  bottomInset: number;
}

/** A virtualised list with the screen's margins. */
export function List<Item>({ bottomInset, ...props }: Props<Item>): ReactElement {
  return (
    <FlashList
      // The default anchors the first visible row, which shifts the offset after a new sort.
      maintainVisibleContentPosition={{ disabled: true }}
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      // Not `keyboardDismissMode`: react-native-web applies it to a scroll by code too.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
      {...props}
    />
  );
}

/**
 * A layout event can arrive after the data has shrunk below the cell's `index`. FlashList's own
 * handler then throws "index out of bounds, not enough layouts".
 */
function Cell({
  index,
  onLayout,
  ...props
}: ComponentProps<typeof View> & { index: number }): ReactElement {
  const list = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}
