import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../../styles';
import { Text } from './Text';

const MAX_COUNT = 99;

/** A count over the corner of an icon. `style` sets its offsets; the control's label states the count. */
export function Counter({ count, style }: { count: number; style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.counter, style]}>
      <Text variant="captionStrong" color="onCounter" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  counter: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.counter,
    height: sizes.counter,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.counterBackground,
  },
}));
