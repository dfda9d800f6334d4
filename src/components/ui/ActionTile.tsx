import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { opacities, radius, sizes, spacing, useTheme } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  variant?: 'primary' | 'tinted';
  disabled?: boolean;
}

/** A cell of ActionTileRow. */
export function ActionTile({
  label,
  icon,
  onPress,
  variant = 'tinted',
  disabled,
}: ActionTileProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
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
        <Icon name={icon} color={isPrimary ? 'onPrimary' : 'primary'} />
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
