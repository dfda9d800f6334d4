import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  CardGroup,
  FieldError,
  IconButton,
  IconTile,
  ListRow,
  showToast,
  Text,
} from '../../components/ui';
import { MAX_DOCUMENT_MEGABYTE_COUNT } from '../../domain/documents';
import type { PickedFile } from '../../services/FilePicker';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, sizes, spacing } from '../../styles';
import { useFileDescription } from '../../components/documents/useFileDescription';

interface FileFieldProps {
  value: PickedFile | null;
  error: string | undefined;
  disabled: boolean;
  onChange: (file: PickedFile | null) => void;
}

export function FileField({ value, error, disabled, onChange }: FileFieldProps) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { filePicker, cameraPermission } = useServices();
  const describeFile = useFileDescription();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function takePhoto() {
    const permission = await cameraPermission.request();
    setIsCameraDenied(permission === 'denied' || permission === 'blocked');
    if (permission === 'unavailable') {
      throw new Error('The camera permission is unavailable');
    }
    return permission === 'granted' ? filePicker.takePhoto() : null;
  }

  const selectFile = (selection: Promise<PickedFile | null>, failureMessage: string) =>
    selection.then(
      file => file && onChange(file),
      () => showToast({ tone: 'danger', message: failureMessage }),
    );

  const isImage = value?.mimeType?.startsWith('image/');
  return (
    <View style={styles.field}>
      {value ? (
        <CardGroup>
          {isImage && (
            <Image
              aria-hidden
              source={{ uri: value.uri }}
              resizeMode="contain"
              style={styles.image}
            />
          )}
          <ListRow
            leading={
              <IconTile
                icon={isImage ? 'image-outline' : 'file-pdf-box'}
                tone={error ? 'danger' : 'primary'}
              />
            }
            title={value.name ?? t('file.photo')}
            subtitle={describeFile(value.mimeType, value.byteCount)}
            trailing={
              <IconButton
                icon="close"
                variant="plain"
                label={t('file.remove')}
                disabled={disabled}
                onPress={() => onChange(null)}
              />
            }
          />
        </CardGroup>
      ) : (
        <Card style={styles.emptyCard}>
          <View style={styles.prompt}>
            <IconTile icon="tray-arrow-up" />
            <Text weight="semibold" align="center">
              {t('file.prompt')}
            </Text>
            <Text variant="secondary" color="textSecondary" align="center">
              {t('file.limit', { max: MAX_DOCUMENT_MEGABYTE_COUNT })}
            </Text>
          </View>
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              size="medium"
              icon="paperclip"
              label={t('file.choose')}
              style={styles.button}
              onPress={() => selectFile(filePicker.pickFile(), t('file.pickFailed'))}
            />
            <Button
              variant="secondary"
              size="medium"
              icon="camera-outline"
              label={t('file.takePhoto')}
              style={styles.button}
              onPress={() => selectFile(takePhoto(), t('file.cameraFailed'))}
            />
          </View>
          {isCameraDenied && (
            <Banner
              tone="warning"
              message={t('file.cameraDenied')}
              action={{
                label: t('file.openSettings'),
                onPress: () => cameraPermission.openSettings(),
              }}
            />
          )}
        </Card>
      )}
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: sizes.fieldGap },
  emptyCard: { borderStyle: 'dashed', borderColor: colors.primaryBorder },
  prompt: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  image: { height: sizes.documentPreview, backgroundColor: colors.neutralTint },
}));
