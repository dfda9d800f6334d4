import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createDraftLine, type DraftLine } from '../../domain/deliveryDraft';
import { createLineClosing, type LineClosing } from '../../domain/lineClosing';
import type { LineInUse, PpeFile } from '../../domain/types';
import {
  selectDueContext,
  selectPpeItemsById,
  selectQueueEntry,
  useAppSelector,
} from '../../store';
import { spacing } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';
import { ConfirmMethodField } from '../deliveries/ConfirmMethodField';
import { DraftLineRow } from '../deliveries/DraftLineRow';
import { DraftLineSheet } from '../deliveries/DraftLineSheet';
import { EmployeeStatusBanner } from '../deliveries/EmployeeStatusBanner';
import { LocationStatus } from '../deliveries/LocationStatus';
import { useDeliveryForm } from '../deliveries/useDeliveryForm';
import { Button, CardGroup, FieldError, Sheet, Text } from '../ui';
import { ClosingFields } from './ClosingFields';
import { ReplacementItemSheet } from './ReplacementItemSheet';

interface ReplaceSheetProps {
  file: PpeFile;
  lines: LineInUse[];
  /** Called after an online request is queued. */
  onRequestSaved: (deliveryId: string) => void;
  onClose: () => void;
}

/** Replaces `lines` in one delivery. It hides during the signature and reopens on going back. */
export function ReplaceSheet({
  file,
  lines: replacedLines,
  onRequestSaved,
  onClose,
}: ReplaceSheetProps) {
  const { t } = useTranslation('returns');
  const { employee } = file;
  const isFocused = useIsFocused();
  const dueContext = useAppSelector(selectDueContext);
  const itemsById = useAppSelector(selectPpeItemsById);
  const [subsheet, setSubsheet] = useState<{ kind: 'details' | 'item'; lineId: string }>();
  const [initialLines] = useState(() =>
    replacedLines.flatMap(line => {
      const item = itemsById.get(line.ppeItemId);
      return item
        ? createDraftLine(item, file, createLineClosing(line, employee.status, dueContext))
        : [];
    }),
  );
  const { form, deliveryId, lines, lineErrors, date, location, updateLine, submitButtonProps } =
    useDeliveryForm({
      employeeId: employee.id,
      initialLines,
      destination: 'previousScreen',
      onRequestSaved,
    });
  const editedLine = lines.find(line => line.id === subsheet?.lineId);
  const closeSubsheet = () => setSubsheet(undefined);

  const isQueued = useAppSelector(state => selectQueueEntry(state, deliveryId) !== undefined);
  useEffect(() => {
    if (isQueued) {
      onClose();
    }
  }, [isQueued, onClose]);

  /** The new quantity follows the replaced one until the user sets them apart. */
  function updateClosing(line: DraftLine, closing: LineClosing) {
    const isLinked = Object.is(line.quantity, line.closing?.quantity);
    updateLine(line.id, { closing, quantity: isLinked ? closing.quantity : line.quantity });
  }

  return (
    <>
      <Sheet
        visible={isFocused}
        title={t('replacement.title', { count: lines.length, item: replacedLines[0]?.itemName })}
        subtitle={joinDetails(employee.name, employee.registrationNo)}
        onClose={onClose}
        footer={<Button {...submitButtonProps} disabled={employee.status === 'terminated'} />}
      >
        <EmployeeStatusBanner status={employee.status} />
        {lines.map(
          (line, index) =>
            line.closing && (
              <ClosingFields
                key={line.closing.returnId}
                kind="replacement"
                closing={line.closing}
                isOneOfSeveral={lines.length > 1}
                quantityError={lineErrors?.[index]?.closing?.quantity?.message}
                onChange={closing => updateClosing(line, closing)}
              >
                <View>
                  <View style={styles.newItemHeader}>
                    <Text variant="label">{t('replacement.newItem')}</Text>
                    <Button
                      variant="text"
                      size="small"
                      label={t('replacement.changeItem')}
                      onPress={() => setSubsheet({ kind: 'item', lineId: line.id })}
                    />
                  </View>
                  <CardGroup>
                    <DraftLineRow
                      employeeId={employee.id}
                      line={line}
                      date={date}
                      errors={lineErrors?.[index]}
                      onQuantityChange={quantity => updateLine(line.id, { quantity })}
                      onPress={() => setSubsheet({ kind: 'details', lineId: line.id })}
                    />
                  </CardGroup>
                </View>
              </ClosingFields>
            ),
        )}
        <FieldError message={lineErrors?.message} />
        <View style={styles.confirmation}>
          <ConfirmMethodField control={form.control} />
          <LocationStatus location={location} />
        </View>
      </Sheet>
      {editedLine && subsheet?.kind === 'details' && (
        <DraftLineSheet
          line={editedLine}
          date={date}
          onChange={changes => updateLine(editedLine.id, changes)}
          onClose={closeSubsheet}
        />
      )}
      {editedLine && subsheet?.kind === 'item' && (
        <ReplacementItemSheet
          ppeItemId={editedLine.ppeItemId}
          onChange={item =>
            updateLine(editedLine.id, createDraftLine(item, file, editedLine.closing))
          }
          onClose={closeSubsheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the button's touch target from adding height.
  newItemHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    marginBottom: -spacing.xs,
  },
  confirmation: { gap: spacing.sm },
});
