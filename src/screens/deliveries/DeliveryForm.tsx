import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmMethodField } from '../../components/deliveries/ConfirmMethodField';
import type { DeliveryDraft } from '../../components/deliveries/draftSource';
import { EmployeeStatusBanner } from '../../components/deliveries/EmployeeStatusBanner';
import { useDeliveryForm } from '../../components/deliveries/useDeliveryForm';
import { EmployeeStatusBadge } from '../../components/employees/EmployeeStatusBadge';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Avatar,
  Banner,
  Button,
  CardGroup,
  ConfirmationSheet,
  FieldError,
  ListRow,
  Screen,
  SectionHeader,
  Text,
} from '../../components/ui';
import {
  createDraftLine,
  isReplaceableOn,
  suggestDraftLine,
  type DraftLine,
} from '../../domain/deliveryDraft';
import type { CalendarDate, PpeFile, PpeItem } from '../../domain/types';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { selectDueContext, selectIsOffline, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';
import { CatalogPickerSheet } from './CatalogPickerSheet';
import { DeliveryDateCard } from './DeliveryDateCard';
import { DeliveryFormLine } from './DeliveryFormLine';
import { DeliveryFormLineSheet } from './DeliveryFormLineSheet';
import { PriorRecordSheet } from './PriorRecordSheet';
import { useSuggestedLines } from './useSuggestedLines';

interface DeliveryFormProps {
  file: PpeFile;
  /** Set when the form edits an existing record. */
  draft?: DeliveryDraft;
  header: ReactNode;
  /** Called after an unsigned save. `pendingDeliveryId` is undefined for a prior record. */
  onSaved: (pendingDeliveryId?: string) => void;
}

export function DeliveryForm({ file, draft, header, onSaved }: DeliveryFormProps) {
  const { t } = useTranslation('deliveries');
  const { employee } = file;
  const isBlocked = employee.status === 'terminated';
  const isFocused = useIsFocused();
  const dueContext = useAppSelector(selectDueContext);
  const serverAction = draft?.serverAction;
  const offlineMessage = useAppSelector(selectIsOffline) ? serverAction?.offlineMessage : undefined;
  const isPriorRecord = draft?.confirmMethod === 'prior_record';
  const { suggestedLines, isSuggested, getSourceLabel } = useSuggestedLines(file, !draft);
  const { form, lines, lineErrors, date, location, setLines, updateLine, submitButtonProps } =
    useDeliveryForm({
      employeeId: employee.id,
      initialLines: draft?.lines ?? suggestedLines,
      draft,
      destination: 'ppeFile',
      onRequestSaved: deliveryId => finishForm(isPriorRecord ? undefined : deliveryId),
    });
  const { isDirty } = form.formState;
  const hasChanges = isDirty && (draft !== undefined || lines.length > 0);
  // While the form is covered, only a saved signature removes it.
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(isFocused && hasChanges);
  const [isPickerOpen, setIsPickerOpen] = useState(lines.length === 0 && !isBlocked);
  const [lineSheet, setLineSheet] = useState<{ kind: 'details' | 'priorRecord'; lineId: string }>();
  const [lastPriorRecordDate, setLastPriorRecordDate] = useState<CalendarDate | null>(null);
  const sheetLine = lines.find(line => line.id === lineSheet?.lineId);
  const omitLine = ({ id }: DraftLine) => lines.filter(line => line.id !== id);

  function finishForm(pendingDeliveryId?: string) {
    allowRemoval();
    onSaved(pendingDeliveryId);
  }

  function finishPriorRecord(line: DraftLine, receivedDate: CalendarDate) {
    const otherLines = omitLine(line);
    setLastPriorRecordDate(receivedDate);
    // The record is saved, so its removal alone must not make the form dirty.
    form.reset({ ...form.getValues(), lines: otherLines }, { keepDefaultValues: isDirty });
    if (otherLines.length === 0) {
      finishForm();
    }
  }

  function addItems(items: PpeItem[]) {
    const createLine = (item: PpeItem) =>
      isPriorRecord
        ? createDraftLine(item, file, null)
        : suggestDraftLine(item, file, date, dueContext);
    setIsPickerOpen(false);
    setLines([...lines, ...items.map(createLine)]);
  }

  function changeDate(nextDate: CalendarDate) {
    form.setValue('date', nextDate);
    for (const { id, closing } of lines) {
      if (closing && !isReplaceableOn(closing.line, nextDate, dueContext.timeZone)) {
        updateLine(id, { closing: null });
      }
    }
  }

  return (
    <Screen
      header={header}
      banner={
        offlineMessage ? (
          <Banner tone="warning" icon="cloud-off-outline" message={offlineMessage} />
        ) : (
          <SyncBanner />
        )
      }
      footer={
        <Button {...submitButtonProps} disabled={isBlocked || offlineMessage !== undefined} />
      }
    >
      <CardGroup>
        <ListRow
          title={employee.name}
          subtitle={joinDetails(employee.registrationNo, employee.jobTitle)}
          leading={<Avatar name={employee.name} />}
          badge={<EmployeeStatusBadge status={employee.status} />}
        />
      </CardGroup>
      <EmployeeStatusBanner status={employee.status} />
      {draft?.notice && <Banner tone="warning" icon="message-alert-outline" {...draft.notice} />}
      <SectionHeader title={t('items')} detail={getSourceLabel(lines)} />
      <CardGroup>
        {lines.map((line, index) => (
          <DeliveryFormLine
            key={line.id}
            file={file}
            line={line}
            date={date}
            errors={lineErrors?.[index]}
            isSuggested={isSuggested(line)}
            canReplace={!isPriorRecord}
            onChange={changes => updateLine(line.id, changes)}
            onRemove={() => setLines(omitLine(line))}
            onPress={() => setLineSheet({ kind: 'details', lineId: line.id })}
          />
        ))}
        <Button
          variant="text"
          size="medium"
          icon="plus"
          label={t('addItem')}
          disabled={isBlocked}
          onPress={() => setIsPickerOpen(true)}
        />
      </CardGroup>
      <FieldError message={lineErrors?.message} />
      {lines.some(line => isSuggested(line) && !line.closing) && (
        <Text variant="caption" color="textSecondary">
          {t('suggestion.hint')}
        </Text>
      )}
      <DeliveryDateCard
        date={date}
        location={serverAction || isPriorRecord ? undefined : location}
        onChange={changeDate}
      />
      {!serverAction && !isPriorRecord && !draft?.isSignatureRequired && (
        <ConfirmMethodField control={form.control} />
      )}

      {isPickerOpen && (
        <CatalogPickerSheet
          file={file}
          addedItemIds={lines.map(line => line.ppeItemId)}
          onAdd={addItems}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {sheetLine && lineSheet?.kind === 'details' && (
        <DeliveryFormLineSheet
          file={file}
          line={sheetLine}
          date={date}
          closingQuantityError={lineErrors?.[lines.indexOf(sheetLine)]?.closing?.quantity?.message}
          onChange={changes => updateLine(sheetLine.id, changes)}
          onPriorRecordPress={
            draft ? undefined : () => setLineSheet({ ...lineSheet, kind: 'priorRecord' })
          }
          onRemove={() => setLines(omitLine(sheetLine))}
          onClose={() => setLineSheet(undefined)}
        />
      )}
      {sheetLine && lineSheet?.kind === 'priorRecord' && (
        <PriorRecordSheet
          employeeId={employee.id}
          line={sheetLine}
          initialDate={lastPriorRecordDate}
          onSaved={receivedDate => finishPriorRecord(sheetLine, receivedDate)}
          onClose={() => setLineSheet(undefined)}
        />
      )}
      <ConfirmationSheet {...discardSheetProps} />
    </Screen>
  );
}
