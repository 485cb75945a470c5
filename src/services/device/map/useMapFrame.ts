import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { MapFrame } from './camera';

interface MeasuredFrame {
  /** Null before the first layout. Its identity changes only with its values. */
  frame: MapFrame | null;
  handleLayout(event: LayoutChangeEvent): void;
}

export function useMapFrame({ top, bottom }: MapFrame['padding']): MeasuredFrame {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const frame = useMemo(
    () => (width > 0 ? { width, height, padding: { top, bottom } } : null),
    [width, height, top, bottom],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen is laid out with a size of zero.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return { frame, handleLayout };
}
