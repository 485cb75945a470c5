import type { ComponentProps, ComponentRef, ReactElement, Ref } from 'react';

import { TextInput } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { getFontStyle } from '../../theme/typography';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

interface Props extends Omit<ComponentProps<typeof TextInput>, 'style' | 'ref'> {
  ref?: Ref<TextFieldHandle>;
  'aria-label': string;
}

/** A text input in the app's font and colours, without a frame. The cursor indicates focus. */
export function TextField({ className = '', ...props }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = getFontStyle('body', props.value || (props.placeholder ?? ''));
  return (
    <TextInput
      className={`text-ink ${className}`}
      style={{ fontFamily, fontSize }}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      {...props}
    />
  );
}
