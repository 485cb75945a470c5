import type { ComponentProps, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { getFontStyle } from '../../theme/typography';

export type TextFieldHandle = React.ComponentRef<typeof TextInput>;

interface Props extends Omit<ComponentProps<typeof TextInput>, 'style' | 'ref'> {
  ref?: Ref<TextFieldHandle>;
  'aria-label': string;
}

/** A text input in the app's font and colours, without a frame. */
export function TextField({ className = '', ...props }: Props): ReactElement {
  const { i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = getFontStyle('body', i18n.language);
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
