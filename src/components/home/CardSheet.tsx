import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '../../hooks/useAppContext';
import { useBackButton } from '../../hooks/useBackButton';
import { FLOATING_SHADOW, TAB_PILL_MARGIN } from '../../theme/dimensions';
import { SHEET_ACCESSIBILITY_PROPS } from '../ui/Sheet';

/** The search bar, the chips and the Near Me button, which a card must leave free. */
const RESERVED_HEIGHT = 184;

interface Props {
  bottomInset: number;
  /** The last value of `onHeightChange`, or an estimate. */
  height: number;
  onHeightChange(height: number): void;
  onClose(): void;
  /** Scrolls when the screen is too short for it. */
  children: ReactNode;
  /** A new value scrolls `children` back to the top. */
  contentKey?: string;
  /** Always shown whole. */
  footer: ReactNode;
}

/** A card that floats over the map, and closes with a swipe or the back button. */
export function CardSheet({
  bottomInset,
  height,
  onHeightChange,
  onClose,
  children,
  contentKey,
  footer,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - bottomInset - RESERVED_HEIGHT;
  useBackButton(useIsFocused(), onClose);
  const { overlay } = useStores();
  useFocusEffect(
    useCallback(() => {
      overlay.setState({ cardClearance: bottomInset + height });
      return () => overlay.setState({ cardClearance: null });
    }, [overlay, bottomInset, height]),
  );
  return (
    <BottomSheet
      detached
      enablePanDownToClose
      bottomInset={bottomInset}
      onClose={onClose}
      {...SHEET_ACCESSIBILITY_PROPS}
      handleComponent={null}
      backgroundComponent={null}
      style={{ marginHorizontal: TAB_PILL_MARGIN }}
    >
      <BottomSheetView onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
        <View
          className="gap-3 rounded-sheet border border-border bg-surface py-3.5"
          style={{ ...FLOATING_SHADOW, maxHeight }}
          onAccessibilityEscape={onClose}
        >
          {/* Without the bounce, a swipe on content that fits reaches the sheet. */}
          <ScrollView key={contentKey} alwaysBounceVertical={false} persistentScrollbar>
            <View className="gap-3 px-3.5">{children}</View>
          </ScrollView>
          <View className="px-3.5">{footer}</View>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}
