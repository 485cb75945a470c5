import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../theme/layout';

interface TabBarLayout {
  /** From the screen's bottom edge to the tab bar. */
  bottom: number;
  /** From the screen's bottom edge to the lowest content that is clear of the tab bar. */
  clearance: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottom = Math.max(useSafeAreaInsets().bottom + 4, TAB_BAR_MARGIN);
  return { bottom, clearance: bottom + TAB_BAR_HEIGHT + 12 };
}
