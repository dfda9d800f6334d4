import { useTranslation } from 'react-i18next';

import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from '../../domain/documents';
import { joinDetails } from '../../utils/joinDetails';
import { findExtension } from './getVersionFile';

/** Returns a function that describes a file as "PDF · 1.2 MB", omitting what is unknown. */
export function useFileDescription() {
  const { t } = useTranslation('documents');
  const formatSize = (byteCount: number) =>
    byteCount < BYTES_PER_MEGABYTE
      ? t('size.kilobytes', { size: Math.ceil(byteCount / BYTES_PER_KILOBYTE) })
      : t('size.megabytes', { size: Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10 });
  return (mimeType: string | null, byteCount: number | null) =>
    joinDetails(
      findExtension(mimeType)?.toUpperCase(),
      byteCount === null ? undefined : formatSize(byteCount),
    );
}
