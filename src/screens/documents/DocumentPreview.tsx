import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Icon, Text, Touchable } from '../../components/ui';
import { selectIsOffline, useAppDispatch, useAppSelector } from '../../store';
import type { ServerFile } from '../../store/api';
import { downloadServerFile } from '../../store/api/shareServerFile';
import { createThemedStyles, radius, sizes, spacing } from '../../styles';

interface DocumentPreviewProps {
  file: ServerFile;
  caption: string;
  onPress: () => void;
}

/** Shows an image, or an icon for a PDF and for an image that is not loaded. Key it by `file.url`. */
export function DocumentPreview({
  file: { url, title, extension },
  caption,
  onPress,
}: DocumentPreviewProps) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [imageUri, setImageUri] = useState<string>();
  const shouldDownload = extension !== 'pdf' && imageUri === undefined && !isOffline;

  useEffect(() => {
    if (shouldDownload) {
      // <Image> cannot refresh an expired token. After a failure, View reports the reason.
      dispatch(downloadServerFile({ url, title, extension })).then(
        download => setImageUri(download?.fileUri),
        () => setImageUri(undefined),
      );
    }
  }, [dispatch, shouldDownload, url, title, extension]);

  return (
    <Touchable
      role="button"
      aria-label={t('detail.preview', { title })}
      onPress={onPress}
      style={styles.preview}
    >
      {imageUri ? (
        <Image
          testID="document-image"
          source={{ uri: imageUri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={styles.image}
        />
      ) : (
        <View style={[styles.placeholder, extension !== 'pdf' && styles.image]}>
          <Icon
            name={extension === 'pdf' ? 'file-document' : 'image'}
            size="illustration"
            color="primary"
          />
          <Text variant="secondary" weight="semibold" color="primary">
            {caption}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.primaryTint },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  image: { height: sizes.documentPreview },
}));
