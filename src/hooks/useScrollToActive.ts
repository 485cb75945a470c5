import { type ComponentRef, type Ref, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps, ViewProps } from 'react-native';

interface ScrollToActive {
  scrollProps: ScrollViewProps & { ref: Ref<ComponentRef<typeof ScrollView>> };
  /** For the direct child of the scroll view that `key` names. */
  getItemProps(key: string): ViewProps;
}

/** Scrolls a horizontal row to a newly active item, or to any active one if none is in view. */
export function useScrollToActive(activeKeys: string[]): ScrollToActive {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = useRef(0);
  const previousKeys = useRef(activeKeys);
  const [viewWidth, setViewWidth] = useState(0);
  const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});

  useEffect(() => {
    const addedKeys = activeKeys.filter((key) => !previousKeys.current.includes(key));
    previousKeys.current = activeKeys;
    const targets = (addedKeys.length > 0 ? addedKeys : activeKeys).flatMap(
      (key) => layouts[key] ?? [],
    );
    const isInView = ({ x, width }: LayoutRectangle): boolean =>
      x >= scrollOffset.current && x + width <= scrollOffset.current + viewWidth;
    if (viewWidth === 0 || targets.length === 0 || targets.some(isInView)) return;
    const [{ x, width }] = targets;
    scrollRef.current?.scrollTo({ x: Math.max(0, x - (viewWidth - width) / 2) });
  }, [activeKeys, layouts, viewWidth]);

  return {
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => void (scrollOffset.current = nativeEvent.contentOffset.x),
      onLayout: ({ nativeEvent }) => setViewWidth(nativeEvent.layout.width),
    },
    getItemProps: (key) => ({
      onLayout: ({ nativeEvent: { layout } }) =>
        setLayouts((current) => ({ ...current, [key]: layout })),
    }),
  };
}
