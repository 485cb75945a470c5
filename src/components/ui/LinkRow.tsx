import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon?: LucideIcon;
  label: string;
  value?: string;
  /** Without this handler the row only displays its value. */
  onPress?(): void;
  isBusy?: boolean;
}

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-2';

export function LinkRow({ icon, label, value, onPress, isBusy = false }: Props): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <Icon icon={icon} color="accent" />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {value && (
          <Text variant="secondary" color="muted" className="shrink">
            {value}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className={`${ROW_CLASSES} active:opacity-70`}
    >
      {content}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon icon={ChevronRight} color="muted" size={18} />
      )}
    </Pressable>
  );
}
