import { View } from 'react-native';
import { createThemedStyles, maxFontScales, radius, sizes } from '../../styles';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: keyof typeof sizes.avatar;
}

const TEXT_VARIANTS = {
  medium: 'secondaryStrong',
  header: 'secondaryStrong',
  large: 'heading',
  hero: 'title',
} as const;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** The initials of the first and last words of `name`, hidden from screen readers. */
export function Avatar({ name, size = 'medium' }: AvatarProps) {
  const styles = useStyles();
  const diameter = sizes.avatar[size];
  return (
    <View aria-hidden style={[styles.avatar, { width: diameter, height: diameter }]}>
      <Text
        variant={TEXT_VARIANTS[size]}
        color="primary"
        maxFontSizeMultiplier={maxFontScales.fixedSize}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
}));
