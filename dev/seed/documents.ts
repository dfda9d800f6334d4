import { randomUUID } from 'node:crypto';

import type { Document, DocumentInput } from '../../src/domain/types';
import type { ApiClient } from './ApiClient';

function createUploadBody(jsonPartName: string, json: object, content: Uint8Array): FormData {
  const form = new FormData();
  const jsonText = JSON.stringify({ id: randomUUID(), ...json });
  form.append(jsonPartName, new Blob([jsonText], { type: 'application/json' }));
  form.append('file', new Blob([Uint8Array.from(content)]));
  return form;
}

export function addDocument(
  companyApi: ApiClient,
  input: Omit<DocumentInput, 'id'>,
  content: Uint8Array,
) {
  return companyApi.post<Document>('/documents', createUploadBody('document', input, content));
}

export function addDocumentVersion(
  companyApi: ApiClient,
  { id, expiryDate }: Document,
  content: Uint8Array,
) {
  const body = createUploadBody('version', { expiryDate }, content);
  return companyApi.post<Document>(`/documents/${id}/versions`, body);
}
