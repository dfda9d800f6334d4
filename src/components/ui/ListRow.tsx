import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { opacities, sizes, spacing, useIsCompactLayout, type ColorName } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowSelection {
  checked: boolean;
  /** Omitted for a row that cannot be selected. */
  onToggle?: () => void;
}

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** A string, or strings mixed with nested `<Text variant="secondary">` elements. */
  subtitle?: ReactNode;
  /** Truncates a subtitle of unbounded length. */
  subtitleLineCount?: number;
  /** An Avatar or IconTile. */
  leading?: ReactNode;
  /** A Badge. It moves under the subtitle in a compact layout. */
  badge?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A control (IconButton, Stepper), rendered outside the row's own pressable area. */
  trailingAction?: ReactNode;
  /** Non-interactive content under the subtitle, such as a ProgressBar. */
  children?: ReactNode;
  /** Controls under the row, aligned with the title and outside the pressable area. */
  footer?: ReactNode;
  showChevron?: boolean;
  onPress?: () => void;
  /** Makes the whole row a checkbox, in place of `onPress`. */
  selection?: RowSelection;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  leading,
  badge,
  trailing,
  trailingAction,
  children,
  footer,
  showChevron = false,
  onPress,
  selection,
  accessibilityLabel,
  testID,
}: ListRowProps) {
  const isCompact = useIsCompactLayout();
  const { fontScale } = useWindowDimensions();
  const mainStyle = [
    styles.main,
    trailingAction ? styles.beforeAction : null,
    { flexBasis: sizes.rowContentMinWidth * fontScale },
  ];
  const isBadgeBesideTitle = !isCompact && Boolean(children);
  const isDisabled = selection !== undefined && selection.onToggle === undefined;
  const pressProps = selection
    ? ({
        role: 'checkbox',
        'aria-checked': selection.checked,
        disabled: isDisabled,
        onPress: selection.onToggle,
      } as const)
    : onPress && { onPress };

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" color={titleColor} numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {isBadgeBesideTitle && badge}
        </View>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {isCompact && badge ? <View style={styles.stackedBadge}>{badge}</View> : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      {!isCompact && !isBadgeBesideTitle && badge}
      {trailing}
      {showChevron && <Icon name="chevron-right" />}
      {selection?.onToggle && (
        <Icon
          name={selection.checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size="lg"
          color={selection.checked ? 'primary' : 'textSecondary'}
        />
      )}
    </>
  );

  return (
    <View testID={testID}>
      <View style={styles.row}>
        {pressProps ? (
          <Touchable
            aria-label={accessibilityLabel}
            feedback="highlight"
            {...pressProps}
            style={[mainStyle, isDisabled && styles.disabled]}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible aria-label={accessibilityLabel} style={mainStyle}>
            {content}
          </View>
        )}
        {trailingAction ? <View style={styles.trailingAction}>{trailingAction}</View> : null}
      </View>
      {footer ? (
        <View style={[styles.footer, leading ? styles.indented : null]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: sizes.rowPaddingVertical,
  },
  disabled: { opacity: opacities.disabled },
  beforeAction: { paddingRight: spacing.xs },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  stackedBadge: { flexDirection: 'row', paddingTop: spacing.xs },
  details: { gap: spacing.xs, paddingTop: spacing.sm },
  trailingAction: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  footer: { marginTop: -spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  indented: { paddingLeft: sizes.tile + spacing.xl },
});
