import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '../../hooks/useAppContext';
import { COMPACT_FONT_SCALE_LIMIT } from '../../theme/dimensions';
import { Icon } from './Icon';
import { Text } from './Text';

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface Props<Value> {
  label: string;
  segments: Segment<Value>[];
  /** Null selects no segment. */
  value: Value | null;
  onChange(value: Value): void;
  /** Darkens the track, which would be invisible on a card. */
  isOnCard?: boolean;
}

/** Radio buttons in one row. */
export function SegmentedControl<const Value>({
  label,
  segments,
  value,
  onChange,
  isOnCard,
}: Props<Value>): ReactElement {
  const { haptics } = useServices();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-card p-1 ${isOnCard ? 'bg-canvas' : 'bg-surface'}`}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'on-accent' : 'muted';
        return (
          <Pressable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.signalSelection();
              onChange(segment.value);
            }}
            className={`min-h-12 flex-1 flex-row items-center justify-center gap-2 rounded-button px-1 active:opacity-70 ${isSelected ? 'bg-accent' : 'bg-transparent'}`}
          >
            {segment.icon && <Icon icon={segment.icon} color={color} size={16} />}
            <Text
              variant="button"
              color={color}
              className="shrink text-center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {segment.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
