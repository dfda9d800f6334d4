import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CertificateAlertRow } from '../../components/alerts/CertificateAlertRow';
import { useDueDate } from '../../components/alerts/useDueDate';
import { CategoryTile } from '../../components/ppe/CategoryTile';
import { Badge, CardGroup, IconTile, ListRow, SectionHeader } from '../../components/ui';
import type { DueLine, EmployeeDelivery } from '../../domain/dashboard';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenAlerts } from '../../hooks/useOpenAlerts';
import { selectDashboardLists, useAppSelector } from '../../store';

const MAX_ROWS_PER_KIND = 3;

function OverdueRow({ employee, line, dueDate }: DueLine) {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { formatDuePhrase } = useFormatters();
  const { daysLeft, status, tone } = useDueDate(dueDate);
  const label = employee.status === 'terminated' ? t('notReturned') : formatDuePhrase(daysLeft);
  return (
    <ListRow
      leading={<CategoryTile category={line.category} dueStatus={status} />}
      title={employee.name}
      subtitle={line.itemName}
      badge={<Badge label={label} tone={tone} />}
      onPress={() => navigation.navigate('PpeFile', { employeeId: employee.id })}
    />
  );
}

function DisputeRow({ employee, delivery }: EmployeeDelivery) {
  const { t } = useTranslation(['dashboard', 'domain']);
  const navigation = useNavigation();
  const note = delivery.disputeNote;
  return (
    <ListRow
      leading={<IconTile icon="message-alert-outline" tone="warning" />}
      title={employee.name}
      subtitle={note && t('attention.quote', { note })}
      subtitleLineCount={2}
      badge={<Badge label={t('domain:confirmState.disputed')} tone="warning" />}
      onPress={() =>
        navigation.navigate('DeliveryDetail', { employeeId: employee.id, deliveryId: delivery.id })
      }
    />
  );
}

/** The oldest overdue lines, disputed deliveries and certificate alerts. */
export function NeedsAttention() {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const { overdueLines, disputedDeliveries } = useAppSelector(selectDashboardLists);
  const certificateAlerts = useOpenAlerts({ kind: 'certificate_expiry' }).items;

  const rows = [
    ...overdueLines
      .slice(0, MAX_ROWS_PER_KIND)
      .map(dueLine => <OverdueRow key={dueLine.line.id} {...dueLine} />),
    ...disputedDeliveries
      .slice(0, MAX_ROWS_PER_KIND)
      .map(dispute => <DisputeRow key={dispute.delivery.id} {...dispute} />),
    ...certificateAlerts
      .slice(0, MAX_ROWS_PER_KIND)
      .map(alert => <CertificateAlertRow key={alert.id} alert={alert} />),
  ];
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Alerts' }),
  };

  return (
    <>
      <SectionHeader
        title={t('attention.title')}
        action={rows.length > 0 ? seeAllAction : undefined}
      />
      <CardGroup>
        {rows.length > 0 ? (
          rows
        ) : (
          <ListRow
            leading={<IconTile icon="shield-check-outline" tone="success" />}
            title={t('attention.emptyTitle')}
            subtitle={t('attention.emptyMessage')}
          />
        )}
      </CardGroup>
    </>
  );
}
