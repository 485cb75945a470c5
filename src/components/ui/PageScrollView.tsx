import {
  type ComponentRef,
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import { ScrollView, useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height above the safe area that a toast of two lines covers. */
const TOAST_CLEARANCE = 88;

type RevealView = (view: ComponentRef<typeof View>) => void;

/** Scrolls the page down until the bottom of a view in it is clear of a toast. */
export const RevealViewContext = createContext<RevealView>(() => {});

export function PageScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollOffset = useRef(0);
  const maxBottom = useWindowDimensions().height - useSafeAreaInsets().bottom - TOAST_CLEARANCE;

  const revealView = useCallback<RevealView>(
    (view) =>
      view.measureInWindow((_x, y, _width, height) => {
        const overflow = y + height - maxBottom;
        if (overflow > 0) scrollViewRef.current?.scrollTo({ y: scrollOffset.current + overflow });
      }),
    [maxBottom],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      onScroll={({ nativeEvent }) => void (scrollOffset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
    >
      <RevealViewContext value={revealView}>{children}</RevealViewContext>
    </ScrollView>
  );
}
