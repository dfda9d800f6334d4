import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  fontFamilies,
  maxFontScales,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../styles';

export interface TextProps extends NativeTextProps {
  /** A nested Text does not inherit `variant` or `color`; pass them again. */
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const isTitle = variant === 'title' || variant === 'subtitle';
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? maxFontScales.title : undefined}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
