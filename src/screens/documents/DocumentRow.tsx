import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_ICONS } from '../../components/documents/documentIcons';
import { DocumentStatusBadge } from '../../components/documents/DocumentStatusBadge';
import { IconTile, ListRow } from '../../components/ui';
import { getDocumentStatus } from '../../domain/documents';
import type { Document } from '../../domain/types';
import { selectDueContext, useAppSelector } from '../../store';
import { joinDetails } from '../../utils/joinDetails';

const TONES = {
  valid: 'primary',
  expiring: 'warning',
  expired: 'danger',
  archived: 'neutral',
} as const;

export function DocumentRow({ document }: { document: Document }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const status = getDocumentStatus(document, useAppSelector(selectDueContext));
  return (
    <ListRow
      testID="document-row"
      leading={<IconTile icon={DOCUMENT_ICONS[document.type]} tone={TONES[status]} />}
      title={document.title}
      subtitle={joinDetails(t(`types.${document.type}`), document.owner.name)}
      badge={status !== 'valid' && <DocumentStatusBadge {...document} />}
      onPress={() =>
        navigation.navigate('DocumentDetail', { documentId: document.id, listedDocument: document })
      }
    />
  );
}
