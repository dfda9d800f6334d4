import { borderWidths, createThemedStyles, opacities, radius, sizes, spacing } from '../../styles';
import { Counter } from './Counter';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

const ICON_COLORS = { outlined: 'text', tinted: 'primary', plain: 'textSecondary' } as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof ICON_COLORS;
  /** Shown over the corner when positive. `label` must state it. */
  count?: number;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  count = 0,
  disabled = false,
  testID,
}: IconButtonProps) {
  const styles = useStyles();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isDisabled = disabled || isPending;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      testID={testID}
      style={[styles.button, variant !== 'plain' && styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      {count > 0 && <Counter count={count} style={styles.counter} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  tinted: { backgroundColor: colors.primaryTint },
  counter: { top: -spacing.xs, right: -spacing.xs },
  disabled: { opacity: opacities.disabled },
}));
