import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { FLOATING_SHADOW } from '../../theme/dimensions';
import { Icon } from './Icon';

const VARIANT_CLASSES = {
  plain: '',
  tonal: 'bg-accent-tint',
  surface: 'bg-surface',
  floating: 'border border-border bg-surface',
};

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  /** Draws a dot. `label` must state its meaning too. */
  hasIndicator?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isFilled,
  isDisabled,
  hasIndicator,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-70 ${VARIANT_CLASSES[variant]}`}
      style={variant === 'floating' ? FLOATING_SHADOW : undefined}
    >
      <Icon icon={icon} color={isDisabled ? 'border' : color} isFilled={isFilled} />
      {hasIndicator && (
        <View className="absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-surface bg-accent" />
      )}
    </Pressable>
  );
}
