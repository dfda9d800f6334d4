import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmMethodField } from '../../components/deliveries/ConfirmMethodField';
import { DraftLineSheet } from '../../components/deliveries/DraftLineSheet';
import type { DeliveryDraft } from '../../components/deliveries/draftSource';
import { EmployeeStatusBanner } from '../../components/deliveries/EmployeeStatusBanner';
import { useDeliveryForm } from '../../components/deliveries/useDeliveryForm';
import { EmployeeStatusBadge } from '../../components/employees/EmployeeStatusBadge';
import { ClosingFields } from '../../components/returns/ClosingFields';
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
} from '../../components/ui';
import { isReplaceableOn, suggestDraftLine } from '../../domain/deliveryDraft';
import type { CalendarDate, PpeFile, PpeItem } from '../../domain/types';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { selectDueContext, selectIsOffline, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';
import { CatalogPickerSheet } from './CatalogPickerSheet';
import { DeliveryDateCard } from './DeliveryDateCard';
import { DeliveryFormLine } from './DeliveryFormLine';

interface DeliveryFormProps {
  file: PpeFile;
  /** Set when the form edits an existing record. */
  draft?: DeliveryDraft;
  header: ReactNode;
  /** Called after an online request is saved. */
  onSaved: (deliveryId: string) => void;
}

export function DeliveryForm({ file, draft, header, onSaved }: DeliveryFormProps) {
  const { t } = useTranslation('deliveries');
  const { employee } = file;
  const isBlocked = employee.status === 'terminated';
  const isFocused = useIsFocused();
  const dueContext = useAppSelector(selectDueContext);
  const serverAction = draft?.serverAction;
  const offlineMessage = useAppSelector(selectIsOffline) ? serverAction?.offlineMessage : undefined;
  const { form, lines, lineErrors, date, location, setLines, updateLine, submitButtonProps } =
    useDeliveryForm({
      employeeId: employee.id,
      initialLines: draft?.lines ?? [],
      draft,
      destination: 'ppeFile',
      onRequestSaved: deliveryId => {
        allowRemoval();
        onSaved(deliveryId);
      },
    });
  const hasChanges = draft ? form.formState.isDirty : lines.length > 0;
  // While the form is covered, only a saved signature removes it.
  const { allowRemoval, discardSheetProps } = useDiscardConfirmation(isFocused && hasChanges);
  const [isPickerOpen, setIsPickerOpen] = useState(lines.length === 0 && !isBlocked);
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const editedLine = lines.find(line => line.id === editedLineId);

  function addItems(items: PpeItem[]) {
    setIsPickerOpen(false);
    setLines([...lines, ...items.map(item => suggestDraftLine(item, file, date, dueContext))]);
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
      <SectionHeader title={t('items')} />
      <CardGroup>
        {lines.map((line, index) => (
          <DeliveryFormLine
            key={line.id}
            file={file}
            line={line}
            date={date}
            errors={lineErrors?.[index]}
            onChange={changes => updateLine(line.id, changes)}
            onPress={() => setEditedLineId(line.id)}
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
      <DeliveryDateCard
        date={date}
        location={serverAction ? undefined : location}
        onChange={changeDate}
      />
      {!serverAction && !draft?.isSignatureRequired && (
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
      {editedLine && (
        <DraftLineSheet
          line={editedLine}
          date={date}
          onChange={changes => updateLine(editedLine.id, changes)}
          onRemove={() => setLines(lines.filter(line => line.id !== editedLine.id))}
          onClose={() => setEditedLineId(null)}
        >
          {editedLine.closing && (
            <ClosingFields
              kind="replacement"
              closing={editedLine.closing}
              isOneOfSeveral={false}
              quantityError={lineErrors?.[lines.indexOf(editedLine)]?.closing?.quantity?.message}
              onChange={closing => updateLine(editedLine.id, { closing })}
            />
          )}
        </DraftLineSheet>
      )}
      <ConfirmationSheet {...discardSheetProps} />
    </Screen>
  );
}
