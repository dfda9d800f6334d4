import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  BYTES_PER_MEGABYTE,
  DOCUMENT_OWNER_KINDS,
  DOCUMENT_TYPES,
  MAX_DOCUMENT_MEGABYTE_COUNT,
} from '../../domain/documents';
import type { PickedFile } from '../../services/FilePicker';

type Translate = TFunction<'documents'>;

const expiryDate = z.string().nullable();

function createFileSchema(t: Translate) {
  const max = MAX_DOCUMENT_MEGABYTE_COUNT;
  return z.custom<PickedFile | null>().transform((file, context) => {
    if (file !== null && (file.byteCount ?? 0) <= max * BYTES_PER_MEGABYTE) {
      return file;
    }
    const message = file === null ? t('errors.file') : t('errors.fileTooLarge', { max });
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

export function createDetailsSchema(t: Translate) {
  return z.object({
    title: z.string().trim().min(1, t('errors.title')),
    type: z.string().pipe(z.enum(DOCUMENT_TYPES, t('errors.type'))),
    expiryDate,
  });
}

export function createUploadSchema(t: Translate) {
  return createDetailsSchema(t).extend({
    file: createFileSchema(t),
    owner: z
      .object({ kind: z.enum(DOCUMENT_OWNER_KINDS), id: z.string(), name: z.string() })
      .refine(({ kind, id }) => kind === 'company' || id !== '', t('errors.owner')),
  });
}

export function createVersionSchema(t: Translate) {
  return z.object({ file: createFileSchema(t), expiryDate });
}
