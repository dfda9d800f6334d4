import type { IconName } from '../ui';
import type { DocumentType } from '../../domain/types';

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  certificate: 'certificate-outline',
  training_record: 'school-outline',
  risk_assessment: 'clipboard-alert-outline',
  scanned_paper_file: 'file-sign',
  other: 'file-document-outline',
};
