import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';

interface Props {
  label: string;
  detail?: string;
  error: string | null;
  /** The field and its buttons. They move below the label when the row is too narrow. */
  children: ReactNode;
}

export function NumberRow({ label, detail, error, children }: Props): ReactElement {
  return (
    <View className="py-2">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="shrink grow basis-28">
          <Text variant="label">{label}</Text>
          {detail && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </View>
        <View className="flex-row items-center">{children}</View>
      </View>
      {error && (
        <Text variant="caption" color="error" className="pb-2 text-right">
          {error}
        </Text>
      )}
    </View>
  );
}
