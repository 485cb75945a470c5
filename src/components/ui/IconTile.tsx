import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  isLarge?: boolean;
}

export function IconTile({ icon, isLarge }: Props): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full bg-accent-tint ${isLarge ? 'h-16 w-16' : 'h-10 w-10'}`}
    >
      <Icon icon={icon} color="accent" size={isLarge ? 28 : 20} />
    </View>
  );
}
