import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_PILL_HEIGHT, TAB_PILL_MARGIN } from '../theme/dimensions';

interface TabBarLayout {
  /** From the screen's bottom edge to the tab bar. */
  bottom: number;
  /** From the screen's bottom edge to the lowest content that is clear of the tab bar. */
  clearance: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottom = Math.max(useSafeAreaInsets().bottom + 4, TAB_PILL_MARGIN);
  return { bottom, clearance: bottom + TAB_PILL_HEIGHT + 12 };
}
