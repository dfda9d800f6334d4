import { Pressable } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { borderWidths, createThemedStyles, radius, sizes, spacing } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const HOLD_DURATION_MS = 800;
// The fill reports progress, so it also runs under reduced motion.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
  label: string;
  icon: IconName;
  /** Called after a long press, or at once on a screen reader's activation. */
  onHold: () => void;
  testID?: string;
}

/** A button that ignores taps and fills while it is held. */
export function HoldButton({ label, icon, onHold, testID }: HoldButtonProps) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }), [progress]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onHold}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => progress.set(withTiming(0))}
      onLongPress={onHold}
      testID={testID}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
      <Icon name={icon} color="primary" />
      <Text variant="bodyStrong" color="primary" align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button.large,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
    borderWidth: borderWidths.thin,
    borderColor: colors.primary,
    borderRadius: radius.card,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.primaryBorder },
  label: { flexShrink: 1, paddingVertical: spacing.xs, userSelect: 'none' },
}));
