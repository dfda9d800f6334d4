import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { borderWidths, createThemedStyles, radius, sizes, spacing, typography } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  /** Appends "Optional" to the visible label; the accessible name stays `label`. */
  optional?: boolean;
  /** Shown under the control while there is no `error`. */
  hint?: string;
  error?: string;
}

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** The label above a control, and the error or hint under it. */
export function Field({
  label,
  optional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {label ? (
        <View style={styles.labelRow}>
          <Text variant="label" style={styles.shrink}>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" color="textSecondary">
              {t('field.optional')}
            </Text>
          )}
        </View>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Renders nothing when `message` is empty. */
export function FieldError({ message }: { message: string | undefined }) {
  const styles = useFieldStyles();
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle-outline" size="sm" color="danger" />
      <Text variant="secondary" color="danger" style={styles.shrink}>
        {message}
      </Text>
    </View>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: sizes.fieldGap },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  shrink: { flexShrink: 1 },
  error: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
    borderWidth: borderWidths.thin,
    borderColor: colors.primaryBorder,
    borderRadius: radius.card,
  },
  // A shadow thickens the border without moving the content.
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 ${borderWidths.thin}px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 ${borderWidths.thin}px ${colors.danger}`,
  },
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
