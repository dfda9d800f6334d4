import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentStatusBadge } from '../../components/documents/DocumentStatusBadge';
import {
  ActionTile,
  ActionTileRow,
  CardGroup,
  DetailRow,
  IconButton,
  ListRow,
  ProgressBar,
  SectionHeader,
  Text,
  usePendingPress,
} from '../../components/ui';
import type { Document, DocumentVersion } from '../../domain/types';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useFormatters } from '../../hooks/useFormatters';
import { selectIsCompanyArchived, selectTimeZone, useAppSelector } from '../../store';
import { spacing } from '../../styles';
import { joinDetails } from '../../utils/joinDetails';
import { ArchiveTile } from './ArchiveTile';
import { DocumentPreview } from './DocumentPreview';
import { getVersionFile } from '../../components/documents/getVersionFile';
import { useCompanyId } from './useCompanyId';
import { useFileDescription } from '../../components/documents/useFileDescription';
import { useFileViewing } from './useFileViewing';

interface DocumentDetailProps {
  document: Document;
  currentVersion: DocumentVersion;
}

export function DocumentDetail({ document, currentVersion }: DocumentDetailProps) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const companyId = useCompanyId();
  const timeZone = useAppSelector(selectTimeZone);
  const isReadOnly = useAppSelector(selectIsCompanyArchived);
  const { formatDate, formatTimestampDate } = useFormatters();
  const describeFile = useFileDescription();
  const { viewFile, progress: viewProgress } = useFileViewing();
  const { shareFile, progress: shareProgress } = useFileSharing();
  const { title, owner, expiryDate } = document;
  const currentFile = getVersionFile(companyId, document, currentVersion);
  const sharePress = usePendingPress(() => shareFile(currentFile));
  const progress = viewProgress ?? shareProgress;

  function renderVersion(version: DocumentVersion) {
    const { number } = version;
    const file = {
      ...getVersionFile(companyId, document, version),
      title: t('detail.versionFileName', { title, number }),
    };
    return (
      <ListRow
        key={version.id}
        testID="document-version-row"
        title={joinDetails(
          t('detail.version', { number }),
          version.id === currentVersion.id && t('detail.current'),
        )}
        subtitle={joinDetails(
          formatTimestampDate(version.uploadedAt, timeZone),
          version.uploadedBy.name,
          describeFile(null, version.byteCount),
        )}
        trailingAction={
          <IconButton
            icon="share-variant-outline"
            variant="plain"
            label={t('detail.shareVersion', { number })}
            onPress={() => shareFile(file)}
          />
        }
        onPress={() => viewFile(file)}
      />
    );
  }

  return (
    <>
      <DocumentPreview
        key={currentFile.url}
        file={currentFile}
        caption={describeFile(currentVersion.contentType, currentVersion.byteCount)}
        onPress={() => viewFile(currentFile)}
      />
      <View style={styles.heading}>
        <Text role="heading" variant="subtitle" style={styles.title}>
          {title}
        </Text>
        <DocumentStatusBadge {...document} />
      </View>
      <ActionTileRow>
        <ActionTile
          variant="primary"
          icon="eye-outline"
          label={t('detail.view')}
          onPress={() => viewFile(currentFile)}
        />
        <ActionTile
          icon="share-variant-outline"
          label={t('detail.share')}
          disabled={sharePress.isPending}
          onPress={sharePress.handlePress}
        />
        {!isReadOnly && !document.archived && (
          <ActionTile
            icon="file-plus-outline"
            label={t('detail.newVersion')}
            onPress={() => navigation.navigate('DocumentVersion', { document })}
          />
        )}
        {!isReadOnly && <ArchiveTile document={document} />}
      </ActionTileRow>
      {progress !== null && (
        <>
          <Text variant="secondary" color="textSecondary">
            {t('detail.downloading', { percent: Math.floor(progress * 100) })}
          </Text>
          <ProgressBar progress={progress} />
        </>
      )}
      <CardGroup>
        <DetailRow label={t('fields.type')} value={t(`types.${document.type}`)} />
        <DetailRow label={t(`ownerKinds.${owner.kind}`)} value={owner.name} />
        <DetailRow
          label={t('fields.expiryDate')}
          value={expiryDate === null ? t('form.noExpiry') : formatDate(expiryDate)}
        />
      </CardGroup>
      <SectionHeader title={t('detail.versions')} />
      <CardGroup>{document.versions.map(renderVersion)}</CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
