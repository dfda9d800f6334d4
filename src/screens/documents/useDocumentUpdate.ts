import type { Document, DocumentUpdate } from '../../domain/types';
import { documentApi } from '../../store/api/documentApi';
import { useCompanyId } from './useCompanyId';

/** Returns a function that saves `changes` to `document`. It rejects with a RequestError. */
export function useDocumentUpdate({ id, title, type, expiryDate, archived }: Document) {
  const companyId = useCompanyId();
  const [updateDocument] = documentApi.useUpdateDocumentMutation();
  return (changes: Partial<DocumentUpdate>) =>
    updateDocument({
      companyId,
      documentId: id,
      documentUpdate: { title, type, expiryDate, archived, ...changes },
    }).unwrap();
}
