import type { DueContext } from './dueState';
import { MAX_NAME_LENGTH } from './limits';
import type {
  Document,
  DocumentInput,
  DocumentOwner,
  DocumentOwnerKind,
  DocumentType,
} from './types';

export const MAX_DOCUMENT_MEGABYTE_COUNT = 20;
export const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

export const DOCUMENT_TYPES = [
  'certificate',
  'training_record',
  'risk_assessment',
  'scanned_paper_file',
  'other',
] as const satisfies DocumentType[];

export const DOCUMENT_OWNER_KINDS = [
  'company',
  'unit',
  'employee',
  'ppe_item',
] as const satisfies DocumentOwnerKind[];

const OWNER_ID_FIELDS = { unit: 'unitId', employee: 'employeeId', ppe_item: 'ppeItemId' } as const;

/** Returns the request field that identifies `owner`. The company needs none. */
export function getOwnerFields({
  kind,
  id,
}: Pick<DocumentOwner, 'kind' | 'id'>): Pick<DocumentInput, 'unitId' | 'employeeId' | 'ppeItemId'> {
  return kind === 'company' ? {} : { [OWNER_ID_FIELDS[kind]]: id };
}

/** Returns `fileName` without its extension and with spaces for underscores. */
export function getDefaultTitle(fileName: string): string {
  const title = fileName.replace(/\.(pdf|jpe?g|png)$/i, '').replace(/[_\s]+/g, ' ');
  return Array.from(title).slice(0, MAX_NAME_LENGTH).join('').trim();
}

export type DocumentStatus = 'archived' | 'expired' | 'expiring' | 'valid';

/** A document is valid through its expiry date, and expiring within the company's lead days. */
export function getDocumentStatus(
  { archived, expiryDate }: Pick<Document, 'archived' | 'expiryDate'>,
  { today, dueSoonLimit }: Pick<DueContext, 'today' | 'dueSoonLimit'>,
): DocumentStatus {
  if (archived) {
    return 'archived';
  }
  if (expiryDate === null || expiryDate > dueSoonLimit) {
    return 'valid';
  }
  return expiryDate < today ? 'expired' : 'expiring';
}
