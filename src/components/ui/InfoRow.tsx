import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  body: string;
}

export function InfoRow({ icon, title, body }: Props): ReactElement {
  return (
    <View className="flex-row gap-3.5">
      <IconTile icon={icon} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="name">
          {title}
        </Text>
        <Text variant="secondary" color="muted">
          {body}
        </Text>
      </View>
    </View>
  );
}
