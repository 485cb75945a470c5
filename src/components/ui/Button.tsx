import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { COMPACT_FONT_SCALE_LIMIT } from '../../theme/dimensions';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-accent', color: 'on-accent' },
  tonal: { background: 'bg-accent-tint', color: 'accent' },
  surface: { background: 'bg-surface', color: 'accent' },
  plain: { background: 'bg-transparent', color: 'accent' },
  destructive: { background: 'bg-transparent', color: 'error' },
  disabled: { background: 'bg-regular-tint', color: 'regular' },
} as const;

interface Props {
  label: string;
  /** The button is disabled without this handler. */
  onPress?(): void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: LucideIcon;
  /** With `alone`, only a screen reader gets the label. */
  iconPosition?: 'leading' | 'trailing' | 'alone';
  isBusy?: boolean;
  /** Limits the font scale, for a row of buttons that must not wrap. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconPosition = 'leading',
  isBusy = false,
  isCompact,
  accessibilityLabel,
  className = '',
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[onPress ? variant : 'disabled'];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? (iconPosition === 'alone' ? label : undefined)}
      aria-busy={isBusy}
      disabled={!onPress || isBusy}
      onPress={onPress}
      className={`min-h-12 min-w-12 items-center justify-center gap-1.5 rounded-button px-3.5 py-2 active:opacity-70 ${iconPosition === 'trailing' ? 'flex-row-reverse' : 'flex-row'} ${background} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={18} />}
      {iconPosition !== 'alone' && (
        <Text
          variant="button"
          color={color}
          className="shrink text-center"
          maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE_LIMIT : undefined}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
