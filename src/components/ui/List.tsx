import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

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
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
      {...props}
    />
  );
}
