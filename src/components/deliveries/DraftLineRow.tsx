import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTimestampForDate } from '../../domain/dates';
import {
  hasExpiredCertificate,
  MAX_QUANTITY,
  MIN_QUANTITY,
  type DraftLine,
} from '../../domain/deliveryDraft';
import { getReplaceIntervalDays } from '../../domain/kits';
import { calculateDueDate } from '../../domain/lines';
import type { CalendarDate } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import {
  selectDueContext,
  selectEmployeeKit,
  selectPpeItemsById,
  useAppSelector,
} from '../../store';
import { spacing } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';
import { CategoryTile } from '../ppe/CategoryTile';
import { FieldError, ListRow, Stepper, Text } from '../ui';
import { StatusNote } from './StatusNote';

export interface DraftLineRowProps {
  employeeId: string;
  line: DraftLine;
  /** The date of the delivery. */
  date: CalendarDate;
  errors?: {
    quantity?: { message?: string };
    ppeItemId?: { message?: string };
    closing?: { quantity?: { message?: string } };
  };
  onQuantityChange: (quantity: number) => void;
  /** Makes the stepper remove the line below the minimum quantity. */
  onRemove?: () => void;
  onPress: () => void;
  /** True when `children` offer the sizes. The prompt then fits one line, so a choice moves nothing. */
  hasSizeChoice?: boolean;
  /** A control under the row. */
  children?: ReactNode;
}

export function DraftLineRow(props: DraftLineRowProps) {
  const { employeeId, line, date, errors, onQuantityChange, onRemove, onPress, children } = props;
  const { t } = useTranslation('deliveries');
  const { formatShortDate } = useFormatters();
  const { today, timeZone } = useAppSelector(selectDueContext);
  const item = useAppSelector(selectPpeItemsById).get(line.ppeItemId);
  const kit = useAppSelector(state => selectEmployeeKit(state, employeeId));

  const dueDate = calculateDueDate({
    deliveredAt: getTimestampForDate(date, timeZone, Date.now()),
    timeZone,
    replaceIntervalDays: item ? getReplaceIntervalDays(item, kit) : null,
    productExpiry: line.productExpiry,
  });
  const needsSize = line.size === null && item !== undefined && item.sizes.length > 0;
  const lot = line.lot.trim();
  const attributes = joinDetails(
    line.size !== null && t('line.size', { size: line.size }),
    lot && t('line.lot', { lot }),
  );
  // No-break spaces move the phrase to the next line whole.
  const dueText =
    dueDate &&
    t(needsSize || attributes ? 'line.dueInline' : 'line.due', {
      date: formatShortDate(dueDate, today),
    }).replace(/ /g, '\u00a0');
  const details = joinDetails(attributes, dueText);
  const error =
    errors?.ppeItemId?.message ?? errors?.quantity?.message ?? errors?.closing?.quantity?.message;
  const isCertificateExpired = item !== undefined && hasExpiredCertificate(line, item, date);

  const notes = (isCertificateExpired || error) && (
    <View style={styles.notes}>
      {isCertificateExpired && (
        <StatusNote icon="alert-outline" color="warning" text={t('line.certificateExpired')} />
      )}
      <FieldError message={error} />
    </View>
  );

  return (
    <ListRow
      title={line.itemName}
      subtitle={
        needsSize ? (
          <>
            <Text variant="secondaryStrong" color="primary">
              {t('line.chooseSize')}
            </Text>
            {details && !props.hasSizeChoice && ` · ${details}`}
          </>
        ) : (
          details
        )
      }
      leading={<CategoryTile category={line.category} />}
      onPress={onPress}
      trailingAction={
        <Stepper
          label={t('line.quantity', { item: line.itemName })}
          value={line.quantity}
          min={MIN_QUANTITY}
          max={MAX_QUANTITY}
          invalid={errors?.quantity !== undefined}
          removeAction={
            onRemove && {
              label: t('suggestion.remove', { item: line.itemName }),
              onPress: onRemove,
            }
          }
          onChange={onQuantityChange}
        />
      }
      footer={
        notes || children ? (
          <>
            {notes || null}
            {children}
          </>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ notes: { gap: spacing.xs, paddingVertical: spacing.xs } });
