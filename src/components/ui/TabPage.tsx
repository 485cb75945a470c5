import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageTitle } from './Page';

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A tab's screen: a large title above content that scrolls by itself. */
export function TabPage({ title, action, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top + 8 }}>
      <View className="min-h-14 flex-row items-center justify-between pl-5 pr-2">
        <PageTitle title={title} />
        {action}
      </View>
      {children}
    </View>
  );
}
