import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConfirmationLink, PpeFile } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { selectActiveCompany, selectTimeZone, useAppSelector } from '../../store';
import { sizes, spacing } from '../../styles';
import { getFirstName } from '../../utils/getFirstName';
import { getErrorMessage } from '../form';
import { Banner, Button, QrCode, Sheet, showToast, Skeleton, Text } from '../ui';
import { useConfirmationLink } from './useConfirmationLink';

interface ConfirmationLinkSheetProps {
  file: PpeFile;
  deliveryId: string;
  onClose: () => void;
}

/** Shows a new link as a QR code. It is open while mounted, and closes once the employee answers. */
export function ConfirmationLinkSheet({ file, deliveryId, onClose }: ConfirmationLinkSheetProps) {
  const { t } = useTranslation(['confirmation', 'common']);
  const { shareService } = useServices();
  const { formatTimestamp } = useFormatters();
  const company = useAppSelector(selectActiveCompany);
  const timeZone = useAppSelector(selectTimeZone);
  const { link, error, isOffline, requestLink } = useConfirmationLink(file, deliveryId, onClose);
  const name = getFirstName(file.employee.name);

  async function shareLink({ url }: ConfirmationLink) {
    // The employee reads the message, so it is in the company's language, like the link's page.
    const lng = company?.locale;
    try {
      await shareService.shareText({
        title: t('link.title', { lng }),
        message: t('link.shareMessage', { lng, name, company: company?.name, url }),
      });
    } catch {
      showToast({ tone: 'danger', message: t('link.shareError') });
    }
  }

  function renderContent() {
    if (!link && isOffline) {
      return <Banner tone="warning" icon="cloud-off-outline" message={t('link.offline')} />;
    }
    if (error) {
      const action = { label: t('common:actions.retry'), onPress: requestLink };
      const message = getErrorMessage(error);
      return <Banner tone="danger" icon="alert-circle-outline" message={message} action={action} />;
    }
    return (
      <View style={styles.content}>
        {link ? (
          <QrCode value={link.url} label={t('link.qrCode')} />
        ) : (
          <Skeleton width={sizes.qrCode} height={sizes.qrCode} shape="card" />
        )}
        <Text align="center">{t('link.instruction', { name })}</Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {link
            ? t('link.expiry', { time: formatTimestamp(link.expiresAt, timeZone) })
            : t('common:loading')}
        </Text>
      </View>
    );
  }

  return (
    <Sheet
      visible
      title={t('link.title')}
      subtitle={file.employee.name}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="share-variant-outline"
            label={t('link.share')}
            disabled={!link}
            onPress={() => link && shareLink(link)}
          />
          <Button variant="text" size="medium" label={t('link.close')} onPress={onClose} />
        </>
      }
    >
      {renderContent()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm },
});
