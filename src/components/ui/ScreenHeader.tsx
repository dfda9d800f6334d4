import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maxFontScales, sizes, spacing } from '../../styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ScreenHeaderProps {
  title?: string;
  /** Omit it on a screen that has no previous screen. */
  onBack?: () => void;
  /** `close` is for a form, `back` for any other screen. */
  backVariant?: 'back' | 'close';
  action?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({ title, onBack, backVariant = 'back', action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={backVariant === 'close' ? 'close' : 'arrow-left'}
          label={t(`actions.${backVariant}`)}
          onPress={onBack}
        />
      )}
      <View style={styles.titleArea}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.title}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  /** A line above the title, such as the company of the selected unit. */
  overline?: string;
  /** Makes the title a button with a drop-down chevron. */
  onTitlePress?: () => void;
  titleAccessibilityLabel?: string;
  action?: ReactNode;
}

/** The header of a tab's root screen. */
export function TabHeader({
  title,
  overline,
  onTitlePress,
  titleAccessibilityLabel,
  action,
}: TabHeaderProps) {
  const content = (
    <>
      {overline ? (
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {overline}
        </Text>
      ) : null}
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={onTitlePress ? 'subtitle' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit={!onTitlePress}
          style={styles.title}
        >
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" size="lg" color="primary" />}
      </View>
    </>
  );
  return (
    <View style={styles.header}>
      {onTitlePress ? (
        <Touchable
          aria-label={titleAccessibilityLabel}
          onPress={onTitlePress}
          style={styles.titleArea}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.titleArea}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  titleArea: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
