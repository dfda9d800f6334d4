import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar, Text } from '../../components/ui';
import { sizes, spacing } from '../../styles';

interface UploadFooterProps {
  progress: number | null;
  onSubmit: () => Promise<void>;
  onCancel: () => void;
}

export function UploadFooter({ progress, onSubmit, onCancel }: UploadFooterProps) {
  const { t } = useTranslation('documents');
  // Without the key, Cancel would reuse this Button, which ignores presses until `onSubmit` settles.
  if (progress === null) {
    return <Button key="upload" icon="tray-arrow-up" label={t('form.upload')} onPress={onSubmit} />;
  }
  // Cancel is above the position of Upload, so that a double tap does not cancel.
  return (
    <>
      <Button variant="secondary" size="medium" label={t('form.cancelUpload')} onPress={onCancel} />
      <View style={styles.progress}>
        <Text weight="semibold" align="center">
          {t('form.uploading', { percent: Math.floor(progress * 100) })}
        </Text>
        <ProgressBar progress={progress} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: sizes.button.large, justifyContent: 'center', gap: spacing.sm },
});
