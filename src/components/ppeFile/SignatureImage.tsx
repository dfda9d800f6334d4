import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import type { Delivery } from '../../domain/types';
import { useServices } from '../../services/ServicesContext';
import { isOfflineError, useGetSignatureDataUriQuery } from '../../store/api';
import { borderWidths, createThemedStyles, radius, sizes } from '../../styles';
import { Banner, Skeleton } from '../ui';

interface SignatureImageProps {
  delivery: Pick<Delivery, 'id' | 'companyId'>;
  employeeName: string;
  /** The file on the device, for a delivery that the server has not stored. */
  signatureFileName?: string;
}

function useLocalSignature(fileName: string | undefined) {
  const { signatureStore } = useServices();
  const [signature, setSignature] = useState<{ uri?: string; isError?: boolean }>({});
  useEffect(() => {
    if (fileName !== undefined) {
      signatureStore.getSignatureUri(fileName).then(
        uri => setSignature({ uri }),
        () => setSignature({ isError: true }),
      );
    }
  }, [fileName, signatureStore]);
  return signature;
}

export function SignatureImage({ delivery, employeeName, signatureFileName }: SignatureImageProps) {
  const { t } = useTranslation(['ppeFile', 'common']);
  const styles = useStyles();
  const isLocal = signatureFileName !== undefined;
  const local = useLocalSignature(signatureFileName);
  const query = useGetSignatureDataUriQuery(
    { companyId: delivery.companyId, deliveryId: delivery.id },
    { skip: isLocal },
  );
  const uri = query.currentData ?? local.uri;

  if (uri !== undefined) {
    return (
      <Image
        accessible
        accessibilityLabel={t('delivery.signatureOf', { name: employeeName })}
        source={{ uri }}
        resizeMode="contain"
        style={styles.image}
      />
    );
  }
  if (isLocal ? local.isError : query.isError) {
    return (
      <Banner
        tone="neutral"
        icon="image-off-outline"
        message={t(
          isOfflineError(query.error) ? 'delivery.signatureOffline' : 'delivery.signatureError',
        )}
        action={isLocal ? undefined : { label: t('common:actions.retry'), onPress: query.refetch }}
      />
    );
  }
  return <Skeleton height={sizes.signature.height} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: {
    width: '100%',
    height: sizes.signature.height,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.signatureBackground,
  },
}));
