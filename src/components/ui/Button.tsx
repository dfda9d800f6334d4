import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import {
  borderWidths,
  createThemedStyles,
  opacities,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'onDanger',
  text: 'primary',
  dangerText: 'danger',
} as const;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof CONTENT_COLORS;
  /** `large` is a screen's main action; `small` is the pill of a header or an inline link. */
  size?: keyof typeof sizes.button;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** Layout within the parent only, such as `flex` or `alignSelf`. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isBusy = loading || isPending;
  const contentColor = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      testID={testID}
      style={[styles.button, styles[size], styles[variant], disabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      ) : (
        icon && <Icon name={icon} size={size === 'large' ? 'md' : 'sm'} color={contentColor} />
      )}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  large: { minHeight: sizes.button.large },
  medium: { minHeight: sizes.button.medium },
  small: {
    minHeight: sizes.button.small,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: borderWidths.thin,
    borderColor: colors.primaryBorder,
  },
  danger: { backgroundColor: colors.danger },
  text: { paddingHorizontal: 0 },
  dangerText: { paddingHorizontal: 0 },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
