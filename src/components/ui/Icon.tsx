import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../theme/colors';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'ink',
  size = 20,
  isFilled,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      style={{ flexShrink: 0 }}
    />
  );
});
