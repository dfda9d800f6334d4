import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useIsCompactLayout, useTheme, type Tone } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  /** Emphasized text before `message`, such as "Offline". */
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function Banner({ tone = 'primary', icon, title, message, action, testID }: BannerProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  return (
    <View
      testID={testID}
      style={[styles.banner, !isCompact && styles.row, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={[styles.row, styles.content, !isCompact && styles.fill]}
      >
        {icon && <Icon name={icon} color={tone} />}
        <Text variant="secondary" color={tone} style={styles.fill}>
          {title ? (
            <Text variant="secondaryStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          {title && message ? ' · ' : null}
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="secondaryStrong" color={tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { minHeight: sizes.tile, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  action: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
