import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { opacities, radius, sizes, spacing, useTheme } from '../../styles';
import { CardGroup } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  shape?: keyof typeof radius;
}

/** A pulsing placeholder block. It is static when the system requests reduced motion. */
export function Skeleton({
  width = '100%',
  height = sizes.skeletonLine,
  shape = 'card',
}: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(withTiming(opacities.skeleton, { duration: PULSE_DURATION_MS }), -1, true),
      );
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius[shape], backgroundColor: colors.border },
        animatedStyle,
      ]}
    />
  );
}

/** The loading state of a card of ListRows. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-busy aria-label={t('loading')}>
      <CardGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={sizes.tile} height={sizes.tile} shape="tile" />
            <View style={styles.lines}>
              <Skeleton width="60%" />
              <Skeleton width="40%" />
            </View>
          </View>
        ))}
      </CardGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
