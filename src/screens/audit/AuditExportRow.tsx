import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, IconTile, ListRow, ProgressBar, Text } from '../../components/ui';
import type { AuditExport, AuditExportState } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { selectTimeZone, useAppSelector } from '../../store';
import { spacing, type Tone } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';
import { useFileDescription } from '../../components/documents/useFileDescription';
import type { AuditExportDownload } from './useAuditExportSharing';

const STATE_TONES: Record<AuditExportState, Tone> = {
  queued: 'neutral',
  running: 'primary',
  completed: 'success',
  failed: 'danger',
  expired: 'neutral',
};

interface AuditExportRowProps {
  auditExport: AuditExport;
  /** The download in progress, of this export or another. */
  download: AuditExportDownload | undefined;
  onShare: () => void;
}

export function AuditExportRow({ auditExport, download, onShare }: AuditExportRowProps) {
  const { id, state, progressPercent, employeeCount, byteCount, expiresAt } = auditExport;
  const { t } = useTranslation('audit');
  const { formatDate, formatTimestamp, formatTimestampDate } = useFormatters();
  const describeFile = useFileDescription();
  const timeZone = useAppSelector(selectTimeZone);
  const isDownloading = download?.exportId === id;
  const downloadProgress = isDownloading ? download.progress : null;

  const shareButton = state === 'completed' && (
    <Button
      variant="secondary"
      size="medium"
      icon="share-variant-outline"
      label={
        downloadProgress === null
          ? t('exports.share')
          : t('exports.downloading', { percent: Math.floor(downloadProgress * 100) })
      }
      loading={isDownloading}
      disabled={download !== undefined && !isDownloading}
      style={styles.shareButton}
      onPress={onShare}
    />
  );

  return (
    <ListRow
      testID="audit-export"
      leading={<IconTile icon="folder-zip-outline" tone={STATE_TONES[state]} />}
      title={auditExport.employeeName ?? (auditExport.unitNames.join(', ') || t('scope.company'))}
      subtitle={`${formatDate(auditExport.fromDate)} – ${formatDate(auditExport.toDate)}`}
      badge={
        <Badge
          tone={STATE_TONES[state]}
          label={t(`exports.state.${state}`, { percent: progressPercent })}
        />
      }
      footer={shareButton}
    >
      {state === 'running' && <ProgressBar progress={progressPercent / 100} />}
      <Text variant="secondary" color={state === 'failed' ? 'danger' : 'text'}>
        {state === 'completed'
          ? joinDetails(
              employeeCount !== null && t('exports.employeeCount', { count: employeeCount }),
              describeFile(null, byteCount),
            )
          : t(`exports.stateDetail.${state}`)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          formatTimestamp(auditExport.createdAt, timeZone),
          auditExport.requestedBy.name,
        )}
      </Text>
      {state === 'completed' && expiresAt !== null && (
        <Text variant="caption" color="textSecondary">
          {t('exports.availableUntil', { date: formatTimestampDate(expiresAt, timeZone) })}
        </Text>
      )}
      {downloadProgress !== null && <ProgressBar progress={downloadProgress} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({ shareButton: { marginVertical: spacing.sm } });
