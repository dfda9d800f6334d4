import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, CardGroup, FieldError, Icon, ListRow, Text } from '../../components/ui';
import { canReceiveDelivery } from '../../domain/batchDelivery';
import type { DraftLine } from '../../domain/deliveryDraft';
import { selectToday, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';
import { DeliveryFormLine } from '../deliveries/DeliveryFormLine';
import { DeliveryFormLineSheet } from '../deliveries/DeliveryFormLineSheet';
import { EntryWarnings } from './EntryWarnings';
import type { ResolvedEntry } from './useBatchEntries';
import { useLineValidation } from './useLineValidation';

interface EntryCardProps {
  entry: ResolvedEntry;
  isExpanded: boolean;
  onToggle: () => void;
  onLinesChange: (lines: DraftLine[]) => void;
  onAddItem: () => void;
  onRemove: () => void;
}

/** One employee of the review: a summary of their lines, which expands into an editor. */
export function EntryCard(props: EntryCardProps) {
  const { entry, isExpanded, onToggle, onLinesChange, onAddItem, onRemove } = props;
  const { t } = useTranslation(['batchDelivery', 'deliveries']);
  const today = useAppSelector(selectToday);
  const { findErrorMessage, getLineErrors } = useLineValidation();
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const { employeeName, file } = entry;
  const details = joinDetails(file?.employee.registrationNo, file?.employee.jobTitle);
  const lines = canReceiveDelivery(file) ? entry.lines : [];
  const editedLine = lines.find(line => line.id === editedLineId);

  function updateLine({ id }: DraftLine, changes: Partial<DraftLine>) {
    onLinesChange(lines.map(line => (line.id === id ? { ...line, ...changes } : line)));
  }

  function describeLine({ quantity, itemName, size }: DraftLine) {
    const item = size ? t('deliveries:signature.itemWithSize', { item: itemName, size }) : itemName;
    return t('review.line', { quantity: quantity || 0, item });
  }

  return (
    <>
      <CardGroup testID="batch-entry">
        <ListRow
          title={employeeName}
          subtitle={details}
          leading={<Avatar name={employeeName} />}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
          onPress={onToggle}
        >
          {!isExpanded && (
            <>
              {lines.map(line => (
                <Text key={line.id} variant="secondary">
                  {describeLine(line)}
                </Text>
              ))}
              <EntryWarnings entry={entry} />
              <FieldError message={findErrorMessage(lines)} />
            </>
          )}
        </ListRow>
        {isExpanded &&
          file &&
          lines.map(line => (
            <DeliveryFormLine
              key={line.id}
              isSuggested
              canReplace
              file={file}
              line={line}
              date={today}
              errors={getLineErrors(line)}
              onChange={changes => updateLine(line, changes)}
              onPress={() => setEditedLineId(line.id)}
            />
          ))}
        {isExpanded && (
          <View style={styles.actions}>
            <Button
              variant="text"
              size="medium"
              icon="plus"
              label={t('deliveries:addItem')}
              disabled={!canReceiveDelivery(file)}
              onPress={onAddItem}
            />
            <Button
              variant="dangerText"
              size="medium"
              label={t('review.remove')}
              onPress={onRemove}
            />
          </View>
        )}
      </CardGroup>
      {editedLine && file && (
        <DeliveryFormLineSheet
          file={file}
          closingQuantityError={getLineErrors(editedLine).closing.quantity?.message}
          line={editedLine}
          date={today}
          onChange={changes => updateLine(editedLine, changes)}
          onRemove={() => onLinesChange(lines.filter(line => line !== editedLine))}
          onClose={() => setEditedLineId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
