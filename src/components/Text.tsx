import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {MAX_FONT_SCALE, typography, type ColorName, type TextVariant} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({variant = 'body', color, align, style, ...props}: TextProps): ReactElement {
  const {colors} = useTheme();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], {color: colors[color ?? defaultColor], textAlign: align}, style]}
    />
  );
}
