import type { Document, DocumentVersion } from '../../domain/types';
import { MIME_TYPES, type ServerFile } from '../../store/api/shareServerFile';

const EXTENSIONS = ['pdf', 'jpg', 'png'] as const;

export function findExtension(mimeType: string | null) {
  return EXTENSIONS.find(extension => MIME_TYPES[extension] === mimeType);
}

export function getVersionFile(
  companyId: string,
  { id, title }: Document,
  version: DocumentVersion,
): ServerFile {
  return {
    url: `/companies/${companyId}/documents/${id}/versions/${version.id}/file`,
    title,
    extension: findExtension(version.contentType) ?? 'pdf',
  };
}
