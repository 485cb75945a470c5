import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../theme/dimensions';
import { BackButton } from './BackButton';
import { PageScrollView } from './PageScrollView';
import { Text } from './Text';

interface FrameProps {
  /** Controls beside the back button. */
  actions?: ReactNode;
  children: ReactNode;
}

/**
 * A pushed screen: a back button above content that stays clear of the keyboard. Android scrolls to
 * the focused field when the content shrinks. iOS does not, so there the scrolling child sets
 * `automaticallyAdjustKeyboardInsets`.
 */
export function PageFrame({ actions, children }: FrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-canvas">
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={{ flex: 1 }}
      >
        <View className="flex-row gap-2 px-4 pb-2" style={{ paddingTop: insets.top + 8 }}>
          <BackButton />
          <View className="flex-1 flex-row justify-end gap-2">{actions}</View>
        </View>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface PageProps extends FrameProps {
  title?: string;
  subtitle?: string;
}

/** A pushed screen whose content scrolls. */
export function Page({ title, subtitle, actions, children }: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <PageFrame actions={actions}>
      <PageScrollView>
        <View
          className="grow gap-4 px-4 pt-1"
          style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
        >
          {title && <PageTitle title={title} subtitle={subtitle} />}
          {children}
        </View>
      </PageScrollView>
    </PageFrame>
  );
}

export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  return (
    <View className="shrink gap-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle && (
        <Text variant="secondary" color="muted">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
