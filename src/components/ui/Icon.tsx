import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { iconSizes, useTheme, type ColorName } from '../../styles';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** A decorative glyph, hidden from screen readers; the enclosing control carries the label. */
export function Icon({ name, size = 'md', color = 'textSecondary' }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />
  );
}
