import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { opacities, radius, sizes, spacing, useTheme } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: 'primary' | 'tinted';
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
}

/** A cell of ActionTileRow. */
export function ActionTile({
  label,
  icon,
  onPress,
  variant = 'tinted',
  loading = false,
  disabled,
}: ActionTileProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isPrimary = variant === 'primary';
  const contentColor = isPrimary ? 'onPrimary' : 'primary';
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.action,
        { minWidth: sizes.actionTile.minWidth * fontScale },
        disabled && styles.disabled,
      ]}
    >
      <View
        style={[styles.tile, { backgroundColor: isPrimary ? colors.primary : colors.primaryTint }]}
      >
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[contentColor]} />
        ) : (
          <Icon name={icon} color={contentColor} />
        )}
      </View>
      <Text variant="caption" weight="medium" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionTileRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flex: 1, gap: spacing.xs },
  tile: {
    height: sizes.actionTile.height,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  disabled: { opacity: opacities.disabled },
});
