import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  iconSizes,
  radius,
  sizes,
  spacing,
  useIsCompactLayout,
  useTheme,
  type Tone,
} from '../../styles';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  /** Emphasized text before `message`, such as "Offline". */
  title?: string;
  message?: string;
  /** `isShort` keeps the action beside the text on a narrow screen, unless the text is enlarged. */
  action?: { label: string; onPress: () => void; isShort?: boolean };
  /** Adds a close button, and moves `action` under the message. */
  onDismiss?: () => void;
  testID?: string;
}

export function Banner({
  tone = 'primary',
  icon,
  title,
  message,
  action,
  onDismiss,
  testID,
}: BannerProps) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const fitsInRow = action?.isShort === true && fontScale <= 1;
  const isStacked = (useIsCompactLayout() && !fitsInRow) || onDismiss !== undefined;
  return (
    <View
      testID={testID}
      style={[styles.banner, !isStacked && styles.row, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={[
          styles.row,
          styles.content,
          !isStacked && styles.fill,
          onDismiss && styles.dismissible,
        ]}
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
        <Touchable
          onPress={action.onPress}
          style={[styles.action, onDismiss && styles.indentedAction]}
        >
          <Text variant="secondaryStrong" color={tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton variant="plain" icon="close" label={t('actions.close')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { minHeight: sizes.tile, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  dismissible: { paddingTop: spacing.md, paddingRight: spacing.xxl, paddingBottom: 0 },
  dismiss: { position: 'absolute', top: 0, right: 0 },
  indentedAction: { alignSelf: 'flex-start', marginLeft: iconSizes.md + spacing.sm },
  action: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
