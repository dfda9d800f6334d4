import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Alert, AlertDocument } from '../../domain/types';
import { joinDetails } from '../../utils/joinDetails';
import { DOCUMENT_ICONS } from '../documents/documentIcons';
import { DocumentStatusBadge } from '../documents/DocumentStatusBadge';
import { IconTile, ListRow, type RowSelection } from '../ui';
import { useDueDate } from './useDueDate';

interface DocumentAlertRowProps {
  alert: Alert;
  document: AlertDocument;
  selection?: RowSelection;
}

export function DocumentAlertRow({ alert, document, selection }: DocumentAlertRowProps) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { tone } = useDueDate(alert.dueDate);

  return (
    <ListRow
      testID="document-alert-row"
      leading={<IconTile icon={DOCUMENT_ICONS[document.type]} tone={tone} />}
      title={document.title}
      subtitle={joinDetails(t(`types.${document.type}`), alert.employee?.name ?? alert.itemName)}
      badge={<DocumentStatusBadge archived={false} expiryDate={alert.dueDate} />}
      selection={selection}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    />
  );
}
