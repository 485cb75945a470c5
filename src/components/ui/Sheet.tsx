import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ComponentRef, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '../../hooks/useAppContext';
import { useBackButton } from '../../hooks/useBackButton';
import { SCREEN_MARGIN } from '../../theme/dimensions';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Slides the sheet away, then calls its `onClose`. */
export type DismissSheet = () => void;

interface Props {
  title: string;
  /** In points at the default font scale. Taller content scrolls. */
  height: number;
  onClose(): void;
  headerAction?: ReactNode;
  renderContent(dismiss: DismissSheet): ReactNode;
  renderFooter?(dismiss: DismissSheet): ReactNode;
}

/** A modal bottom sheet. It opens when mounted; unmount it in `onClose`. */
export function Sheet({ height, onClose, ...bodyProps }: Props): ReactElement {
  const { overlay } = useStores();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const sheetRef = useRef<ComponentRef<typeof BottomSheetModal>>(null);
  const dismiss = (): void => sheetRef.current?.dismiss();
  useBackButton(true, dismiss);

  useEffect(() => {
    const countSheet = (change: number): void =>
      overlay.setState((state) => ({ openSheetCount: state.openSheetCount + change }));
    Keyboard.dismiss();
    sheetRef.current?.present();
    countSheet(1);
    return () => countSheet(-1);
  }, [overlay]);

  const maxHeight = window.height - insets.top - SCREEN_MARGIN;
  const scaledHeight = height * Math.max(window.fontScale, 1) + insets.bottom;
  return (
    <BottomSheetModal
      ref={sheetRef}
      snapPoints={[Math.min(scaledHeight, maxHeight)]}
      enableDynamicSizing={false}
      onDismiss={onClose}
      {...SHEET_ACCESSIBILITY_PROPS}
      backdropComponent={Backdrop}
      handleComponent={Handle}
      backgroundComponent={Background}
    >
      <SheetBody {...bodyProps} dismiss={dismiss} />
    </BottomSheetModal>
  );
}

function SheetBody({
  title,
  headerAction,
  renderContent,
  renderFooter,
  dismiss,
}: Omit<Props, 'height' | 'onClose'> & { dismiss: DismissSheet }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className="flex-1"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center pl-4 pr-1">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {headerAction}
        <IconButton icon={X} color="muted" label={t('common.close')} onPress={dismiss} />
      </View>
      <BottomSheetScrollView>
        <View className="px-4 pb-2">{renderContent(dismiss)}</View>
      </BottomSheetScrollView>
      {renderFooter && <View className="gap-2 px-4 pb-4 pt-2">{renderFooter(dismiss)}</View>}
    </View>
  );
}

/** By default a sheet is one adjustable element, which hides its content from VoiceOver. */
export const SHEET_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityLabel={t('common.dismiss')}
    />
  );
}

function Background(): ReactElement {
  return <View pointerEvents="none" className="absolute inset-0 rounded-t-sheet bg-surface" />;
}

function Handle(): ReactElement {
  return (
    <View className="items-center pb-0.5 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}
