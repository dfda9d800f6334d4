import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderWidths, radius, shadows, sizes, spacing, useTheme } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_TONES = {
  success: { icon: 'check-circle', color: 'success', durationMs: 3000 },
  info: { icon: 'information', color: 'primary', durationMs: 3000 },
  warning: { icon: 'alert', color: 'warning', durationMs: 5000 },
  danger: { icon: 'alert-circle', color: 'danger', durationMs: 6000 },
} as const;

type ToastTone = keyof typeof TOAST_TONES;

function isToastTone(type: string | undefined): type is ToastTone {
  return type !== undefined && type in TOAST_TONES;
}

/** Shows `message` in the mounted ToastHost and announces it to screen readers. */
export function showToast({ tone, message }: { tone: ToastTone; message: string }): void {
  showMessage({ type: tone, message, duration: TOAST_TONES[tone].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  hideMessage();
}

/** Render it once, after BottomSheetModalProvider, so that toasts cover screens and sheets. */
export function ToastHost() {
  return <FlashMessage position="bottom" animated={!useReducedMotion()} MessageComponent={Toast} />;
}

function Toast({ message }: MessageComponentProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { icon, color } = TOAST_TONES[isToastTone(message.type) ? message.type : 'info'];
  const toneStyle = { backgroundColor: colors[`${color}Tint`], borderColor: colors[color] };
  return (
    <View
      testID="toast"
      style={[styles.toast, toneStyle, { marginBottom: insets.bottom + sizes.toastBottomOffset }]}
    >
      <Icon name={icon} color={color} />
      <Text variant="secondaryStrong" color={color} style={styles.message}>
        {message.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    // Touches reach the controls under the toast.
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: borderWidths.thin,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
