import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { E20Download } from './E20Download';

interface Props {
  title: string;
  /** A control beside the title. */
  action?: ReactNode;
}

export function E20OfferCard({ title, action }: Props): ReactElement {
  return (
    <View className="rounded-card border border-border bg-surface pb-3">
      <View className="min-h-12 flex-row items-center pl-4">
        <Text role="heading" variant="button" className="flex-1 py-2">
          {title}
        </Text>
        {action}
      </View>
      <View className="px-4">
        <E20Download />
      </View>
    </View>
  );
}
