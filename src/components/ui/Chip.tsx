import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '../../hooks/useAppContext';
import { COMPACT_FONT_SCALE_LIMIT, FLOATING_SHADOW } from '../../theme/dimensions';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** The background class of a leading dot, which becomes a tick when selected. */
  dotClassName?: string;
  /** In place of the dot. */
  icon?: Pick<ComponentProps<typeof Icon>, 'icon' | 'color'>;
  accessibilityLabel?: string;
  isFloating?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  dotClassName,
  icon,
  accessibilityLabel,
  isFloating,
}: Props): ReactElement {
  const { haptics } = useServices();

  return (
    <Pressable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => {
        haptics.signalSelection();
        onPress();
      }}
      className="min-h-12 justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-12 flex-row items-center justify-center gap-1 rounded-full border px-3 ${isSelected ? 'border-accent bg-accent' : 'border-border bg-surface'}`}
        style={isFloating ? FLOATING_SHADOW : undefined}
      >
        {(icon || dotClassName) && isSelected && <Icon icon={Check} color="on-accent" size={14} />}
        {icon && !isSelected && <Icon {...icon} size={14} />}
        {dotClassName && !isSelected && <View className={`h-2 w-2 rounded-full ${dotClassName}`} />}
        <Text
          variant="emphasis"
          color={isSelected ? 'on-accent' : 'ink'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
