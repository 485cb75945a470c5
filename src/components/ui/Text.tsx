import { Children, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../../theme/dimensions';
import { getFontStyle, type TextVariant } from '../../theme/typography';

const COLOR_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  'ethanol-free': 'text-ethanol-free',
  flex: 'text-flex',
  regular: 'text-regular',
  warning: 'text-warning',
  error: 'text-error',
};

export type TextColor = keyof typeof COLOR_CLASSES;

const SCALE_LIMITED_VARIANTS: TextVariant[] = ['display', 'title', 'heading', 'tab'];

interface Props extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({
  variant = 'body',
  color = 'ink',
  className = '',
  ...props
}: Props): ReactElement {
  const text = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');
  return (
    <NativeText
      className={`${COLOR_CLASSES[color]} ${className}`}
      style={getFontStyle(variant, text)}
      maxFontSizeMultiplier={
        SCALE_LIMITED_VARIANTS.includes(variant) ? COMPACT_FONT_SCALE_LIMIT : undefined
      }
      {...props}
    />
  );
}
