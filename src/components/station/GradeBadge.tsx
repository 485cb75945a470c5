import Droplet from 'lucide-react-native/icons/droplet';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FuelCategory } from '../../domain/station';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export const CATEGORY_STYLES = {
  ethanolFree: {
    color: 'ethanol-free',
    fill: 'bg-ethanol-free',
    tint: 'bg-ethanol-free-tint',
    icon: Droplet,
  },
  flex: { color: 'flex', fill: 'bg-flex', tint: 'bg-flex-tint', icon: Sprout },
  regular: { color: 'regular', fill: 'bg-regular', tint: 'bg-regular-tint', icon: null },
} as const;

interface Props {
  category: FuelCategory;
  label: string;
}

export function GradeBadge({ category, label }: Props): ReactElement {
  const { color, tint, icon } = CATEGORY_STYLES[category];
  return (
    <View
      className={`min-h-6 max-w-full flex-row items-center gap-1 self-start rounded-badge px-2 py-0.5 ${tint}`}
    >
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
