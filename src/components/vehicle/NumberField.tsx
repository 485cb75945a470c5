import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NumberInput } from '../../hooks/useNumberInput';
import { COMPACT_FONT_SCALE_LIMIT } from '../../theme/dimensions';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props {
  input: NumberInput;
  label: string;
  prefix?: string;
  suffix?: string;
}

export function NumberField({ input, label, prefix, suffix }: Props): ReactElement {
  return (
    <View
      className={`w-28 flex-row items-center gap-1 rounded-button border bg-canvas px-2.5 ${input.error ? 'border-error' : 'border-canvas'}`}
    >
      {prefix && <Unit text={prefix} />}
      <TextField
        {...input.fieldProps}
        aria-label={label}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        className="h-12 min-w-0 flex-1 p-0"
      />
      {suffix && <Unit text={suffix} />}
    </View>
  );
}

function Unit({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
      {text}
    </Text>
  );
}
