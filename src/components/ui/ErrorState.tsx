import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  title?: string;
  message?: string;
  icon?: IconName;
  onRetry: () => unknown;
}

export function ErrorState({
  title,
  message,
  icon = 'cloud-alert-outline',
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="neutral"
      title={title ?? t('error.title')}
      message={message ?? t('error.message')}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
