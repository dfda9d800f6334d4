import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Alert } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { selectAssignedEmployees, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';
import { Badge, IconTile, ListRow, type RowSelection } from '../ui';
import { useDueDate } from './useDueDate';

interface CertificateAlertRowProps {
  alert: Alert;
  selection?: RowSelection;
}

export function CertificateAlertRow({ alert, selection }: CertificateAlertRowProps) {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { formatDuePhrase } = useFormatters();
  const { refId: ppeItemId, certificateNo } = alert;
  const { daysLeft, tone } = useDueDate(alert.dueDate);
  const lineCount = useAppSelector(state => selectAssignedEmployees(state, ppeItemId).length);

  return (
    <ListRow
      testID="certificate-alert-row"
      leading={<IconTile icon="certificate-outline" tone={tone} />}
      title={alert.itemName ?? ''}
      subtitle={joinDetails(
        certificateNo && t('certificateNo', { certificateNo }),
        t('inUse', { total: lineCount }),
      )}
      badge={<Badge label={formatDuePhrase(daysLeft)} tone={tone} />}
      selection={selection}
      onPress={() => navigation.navigate('PpeItemDetail', { ppeItemId })}
    />
  );
}
