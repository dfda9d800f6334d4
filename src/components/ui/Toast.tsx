import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, { showMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, shadows, sizes, spacing, type Tone } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ToastTone = 'success' | 'info' | 'warning' | 'danger';

const DURATIONS_MS = { success: 3000, info: 3000, warning: 5000, danger: 6000 };

const APPEARANCES: Record<string, { icon: IconName; color: Tone }> = {
  success: { icon: 'check-circle', color: 'success' },
  info: { icon: 'information', color: 'primary' },
  warning: { icon: 'alert', color: 'warning' },
  danger: { icon: 'alert-circle', color: 'danger' },
};

/** Shows `message` in the mounted ToastHost and announces it to screen readers. */
export function showToast({ tone, message }: { tone: ToastTone; message: string }): void {
  showMessage({ type: tone, message, duration: DURATIONS_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Render it once, after BottomSheetModalProvider, so that toasts cover screens and sheets. */
export function ToastHost() {
  return <FlashMessage position="bottom" animated={!useReducedMotion()} MessageComponent={Toast} />;
}

function Toast({ message }: MessageComponentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { icon, color } = APPEARANCES[message.type ?? 'info'];
  return (
    <View
      testID="toast"
      style={[styles.toast, { marginBottom: insets.bottom + sizes.toastBottomOffset }]}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" style={styles.message}>
        {message.message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    // Touches reach the controls under the toast.
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.toastBackground,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
