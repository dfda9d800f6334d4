import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_QUANTITY } from '../../domain/deliveryDraft';
import type { LineClosing } from '../../domain/lineClosing';
import type { ReturnCondition, ReturnReason } from '../../domain/types';
import { borderWidths, createThemedStyles, spacing } from '../../styles';
import { ChipGroup, Field, SegmentedControl, Stepper, Text } from '../ui';
import { useLineDescription } from './useLineDescription';

const WEAR_REASONS: ReturnReason[] = ['worn', 'damaged', 'lost', 'expired'];
const REASONS = { replacement: WEAR_REASONS, return: [...WEAR_REASONS, 'termination' as const] };
const CONDITIONS: ReturnCondition[] = ['good', 'worn', 'unusable'];

interface ClosingFieldsProps {
  kind: 'replacement' | 'return';
  closing: LineClosing;
  /** Names the item and draws a divider, for a sheet with several lines. */
  isOneOfSeveral: boolean;
  quantityError?: string;
  onChange: (closing: LineClosing) => void;
  /** Further fields of the same line. */
  children?: ReactNode;
}

/** The quantity, reason and condition of one line that is returned or replaced. */
export function ClosingFields(props: ClosingFieldsProps) {
  const { kind, closing, isOneOfSeveral, quantityError, onChange, children } = props;
  const { t } = useTranslation(['returns', 'domain']);
  const styles = useStyles();
  const describeLine = useLineDescription();
  const { line } = closing;
  const isDivisible = line.remainingQuantity > MIN_QUANTITY;
  const quantityTitle = isDivisible ? t(`${kind}.quantity`) : undefined;
  const title = isOneOfSeveral ? line.itemName : quantityTitle;

  return (
    <View
      role="group"
      aria-label={line.itemName}
      style={[styles.fields, isOneOfSeveral && styles.divided]}
    >
      <Field error={quantityError}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            {title && <Text variant={isOneOfSeveral ? 'heading' : 'label'}>{title}</Text>}
            <Text variant="secondary" color="textSecondary">
              {describeLine(line)}
            </Text>
          </View>
          {isDivisible && (
            <Stepper
              label={t(`${kind}.quantity`)}
              value={closing.quantity}
              min={MIN_QUANTITY}
              max={line.remainingQuantity}
              invalid={quantityError !== undefined}
              onChange={quantity => onChange({ ...closing, quantity })}
            />
          )}
        </View>
      </Field>
      <ChipGroup
        label={t('reason')}
        options={REASONS[kind].map(value => ({ value, label: t(`domain:returnReason.${value}`) }))}
        value={closing.reason}
        onChange={reason => onChange({ ...closing, reason })}
      />
      {closing.reason !== 'lost' && (
        <SegmentedControl
          label={t(`${kind}.condition`)}
          options={CONDITIONS.map(value => ({ value, label: t(`domain:condition.${value}`) }))}
          value={closing.condition}
          onChange={condition => onChange({ ...closing, condition })}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fields: { gap: spacing.lg },
  divided: {
    gap: spacing.md,
    paddingBottom: spacing.xl,
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.border,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
