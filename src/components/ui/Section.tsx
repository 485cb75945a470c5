import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Divided } from './Divided';
import { Text } from './Text';

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of divided rows, with an optional title above and a note below. */
export function Section({ title, footer, children }: Props): ReactElement {
  return (
    <View className="gap-2">
      {title && <SectionTitle title={title} />}
      <View className="rounded-card bg-surface px-4">
        <Divided>{children}</Divided>
      </View>
      {footer && (
        <Text variant="caption" color="muted" className="px-1">
          {footer}
        </Text>
      )}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="badge" color="muted" className="px-1">
      {title}
    </Text>
  );
}
