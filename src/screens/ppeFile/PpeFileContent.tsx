import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePpeFileExport } from '../../components/audit/usePpeFileExport';
import { UnconfirmedDeliveryRow } from '../../components/confirmation/UnconfirmedDeliveryRow';
import { OwnerDocumentsRow } from '../../components/documents/OwnerDocumentsRow';
import { HistoryList } from '../../components/ppeFile/HistoryList';
import { LineSheet } from '../../components/ppeFile/LineSheet';
import { useLineActions } from '../../components/returns/useLineActions';
import {
  ActionTile,
  ActionTileRow,
  Banner,
  Button,
  CardGroup,
  SectionHeader,
} from '../../components/ui';
import { getOutstandingLines } from '../../domain/employeeSummary';
import { findLatestAppliedChange } from '../../domain/statusChanges';
import type { Company, PpeFile } from '../../domain/types';
import { useRefresh } from '../../hooks/useRefresh';
import { selectDueContext, useAppSelector } from '../../store';
import { spacing } from '../../styles';
import { EmployeeAccessCard } from './EmployeeAccessCard';
import { EmployeeHeader } from './EmployeeHeader';
import { LinesInUseSection } from './LinesInUseSection';
import { MissingItemsSection } from './MissingItemsSection';
import { ReturnRecordSheets } from './ReturnRecordSheets';
import { ScheduledChangeBanner } from './status/ScheduledChangeBanner';
import { StatusRecordSheets } from './status/StatusRecordSheets';
import { StatusTile } from './status/StatusTile';
import { useHistory } from './useHistory';

export function PpeFileContent({ file, company }: { file: PpeFile; company: Company }) {
  const { employee } = file;
  const employeeId = employee.id;
  const { t } = useTranslation(['ppeFile', 'audit']);
  const navigation = useNavigation();
  const dueContext = useAppSelector(selectDueContext);
  const history = useHistory(employeeId);
  const { startExport, isExporting, exportSheet } = usePpeFileExport(employee, history);
  const { onRefresh } = useRefresh();
  const { openReplacement, openReturn, lineActionSheets } = useLineActions();
  /** The line, return or status change whose sheet is open. */
  const [selectedId, setSelectedId] = useState<string>();

  const lines = getOutstandingLines(file, dueContext);
  const isTerminated = employee.status === 'terminated';
  const selectedLine = lines.find(line => line.id === selectedId);
  const selectedEntry = history.items.find(entry => entry.id === selectedId);
  const closeSheet = () => setSelectedId(undefined);

  function openDelivery(deliveryId: string) {
    closeSheet();
    navigation.navigate('DeliveryDetail', { employeeId, deliveryId });
  }

  function startLineAction(openAction: typeof openReturn) {
    closeSheet();
    openAction({ employeeId, lineId: selectedId });
  }

  const exportAction = {
    label: t('audit:pdf.export'),
    icon: 'file-pdf-box',
    loading: isExporting,
    onPress: startExport,
  } as const;

  const header = (
    <View style={styles.header}>
      <EmployeeHeader
        employee={employee}
        unitName={company.units.find(unit => unit.id === employee.unitId)?.name}
      />
      {company.archived ? (
        <>
          <Banner tone="neutral" icon="archive-outline" message={t('archivedCompany')} />
          <Button variant="secondary" size="medium" {...exportAction} />
        </>
      ) : (
        <ActionTileRow>
          <ActionTile
            label={t('actions.deliver')}
            icon="plus"
            variant={isTerminated ? 'tinted' : 'primary'}
            onPress={() => navigation.navigate('DeliveryForm', { employeeId })}
          />
          <ActionTile
            label={t('actions.return')}
            icon="keyboard-return"
            variant={isTerminated && lines.length > 0 ? 'primary' : 'tinted'}
            disabled={lines.length === 0}
            onPress={() => openReturn({ employeeId })}
          />
          <ActionTile
            label={t('actions.replace')}
            icon="swap-horizontal"
            disabled={lines.length === 0 || isTerminated}
            onPress={() => openReplacement({ employeeId })}
          />
          <StatusTile file={file} />
          <ActionTile {...exportAction} />
        </ActionTileRow>
      )}
      <ScheduledChangeBanner file={file} />
      {file.unconfirmedDeliveries.map(delivery => (
        <CardGroup key={delivery.id}>
          <UnconfirmedDeliveryRow employee={employee} delivery={delivery} heading="state" />
        </CardGroup>
      ))}
      <MissingItemsSection file={file} />
      <LinesInUseSection
        lines={lines}
        dueContext={dueContext}
        isTerminated={isTerminated}
        canDeliver={!isTerminated && !company.archived}
        onLinePress={setSelectedId}
      />
      <OwnerDocumentsRow kind="employee" id={employeeId} name={employee.name} />
      <EmployeeAccessCard company={company} employee={employee} />
      <SectionHeader title={t('history.title')} />
    </View>
  );

  const lineActions = (
    <>
      {!isTerminated && (
        <Button
          icon="swap-horizontal"
          label={t('actions.replace')}
          onPress={() => startLineAction(openReplacement)}
        />
      )}
      <Button
        variant={isTerminated ? 'primary' : 'secondary'}
        icon="keyboard-return"
        label={t('actions.return')}
        onPress={() => startLineAction(openReturn)}
      />
    </>
  );

  return (
    <>
      <HistoryList
        history={history}
        timeZone={company.timeZone}
        header={header}
        onEntryPress={({ id, delivery }) => (delivery ? openDelivery(id) : setSelectedId(id))}
        onRefresh={onRefresh}
      />
      {selectedLine && (
        <LineSheet
          line={selectedLine}
          dueContext={dueContext}
          actions={!company.archived && lineActions}
          onOpenDelivery={() => openDelivery(selectedLine.deliveryId)}
          onClose={closeSheet}
        />
      )}
      {selectedEntry?.ppeReturn && (
        <ReturnRecordSheets
          company={company}
          ppeReturn={selectedEntry.ppeReturn}
          unsentState={selectedEntry.unsentState}
          onClose={closeSheet}
        />
      )}
      {selectedEntry?.statusChange && (
        <StatusRecordSheets
          company={company}
          employee={employee}
          change={selectedEntry.statusChange}
          isLatestApplied={selectedEntry.id === findLatestAppliedChange(history.items)?.id}
          onClose={closeSheet}
        />
      )}
      {lineActionSheets}
      {exportSheet}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
