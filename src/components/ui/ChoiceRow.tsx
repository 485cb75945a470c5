import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '../../hooks/useAppContext';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  role: 'checkbox' | 'radio' | 'switch';
  label: string;
  detail?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A labelled checkbox, radio button or switch. The whole row is the touch target. */
export function ChoiceRow({
  role,
  label,
  detail,
  isChecked,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const { haptics } = useServices();
  const Indicator = INDICATORS[role];
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => {
        haptics.signalSelection();
        onPress();
      }}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-70"
    >
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="label" color={isDisabled ? 'muted' : 'ink'} className="shrink">
          {label}
        </Text>
        {detail && (
          <Text variant="secondary" color="muted" className="shrink">
            {detail}
          </Text>
        )}
      </View>
      {!isDisabled && <Indicator isChecked={isChecked} />}
    </Pressable>
  );
}

type IndicatorProps = Pick<Props, 'isChecked'>;

function CheckboxIndicator({ isChecked }: IndicatorProps): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-badge border-2 ${isChecked ? 'border-accent bg-accent' : 'border-muted'}`}
    >
      {isChecked && <Icon icon={Check} color="on-accent" size={16} />}
    </View>
  );
}

function RadioIndicator({ isChecked }: IndicatorProps): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isChecked ? 'border-accent' : 'border-muted'}`}
    >
      {isChecked && <View className="h-3 w-3 rounded-full bg-accent" />}
    </View>
  );
}

function SwitchIndicator({ isChecked }: IndicatorProps): ReactElement {
  return (
    <View
      className={`h-7 w-12 justify-center rounded-full border-2 px-1 ${isChecked ? 'items-end border-accent bg-accent' : 'items-start border-muted'}`}
    >
      <View className={`h-4 w-4 rounded-full ${isChecked ? 'bg-on-accent' : 'bg-muted'}`} />
    </View>
  );
}

const INDICATORS = { checkbox: CheckboxIndicator, radio: RadioIndicator, switch: SwitchIndicator };
