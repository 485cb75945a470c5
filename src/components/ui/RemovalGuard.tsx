import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { DOUBLE_TAP_GUARD_MS } from '../../hooks/useDoubleTapGuard';

interface Props {
  itemCount: number;
  children: ReactNode;
}

/** Ignores touches briefly after `itemCount` falls, so that none lands on the item that moved up. */
export function RemovalGuard({ itemCount, children }: Props): ReactElement {
  const [settledCount, setSettledCount] = useState(itemCount);
  if (itemCount > settledCount) setSettledCount(itemCount);
  const isGuarding = itemCount < settledCount;

  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setSettledCount(itemCount), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isGuarding, itemCount]);

  return (
    // Fabric would flatten this view, and re-attach the list whenever `pointerEvents` changes.
    <View
      testID="removal-guard"
      collapsable={false}
      className="flex-1"
      pointerEvents={isGuarding ? 'none' : 'auto'}
    >
      {children}
    </View>
  );
}
