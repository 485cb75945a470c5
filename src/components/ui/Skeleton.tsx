import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const CARD_COUNT = 4;

/** Placeholder cards for a list that is loading. */
export function Skeleton({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-2.5">
      <Text variant="secondary" color="muted" className="px-1">
        {label}
      </Text>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} className="gap-3 rounded-card bg-surface p-4">
          <View className="h-4 w-3/5 rounded-full bg-border" />
          <View className="h-3 w-4/5 rounded-full bg-regular-tint" />
          <View className="flex-row justify-between">
            <View className="h-6 w-24 rounded-badge bg-regular-tint" />
            <View className="h-6 w-20 rounded-badge bg-regular-tint" />
          </View>
        </View>
      ))}
    </View>
  );
}
