import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ui';
import { isApiError, isOfflineError } from '../../store/api';

interface LoadErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

export function LoadErrorState({ title, error, onRetry }: LoadErrorStateProps) {
  const { t } = useTranslation('documents');
  return isOfflineError(error) ? (
    <ErrorState
      icon="cloud-off-outline"
      title={t('offline.title')}
      message={t('offline.message')}
      onRetry={onRetry}
    />
  ) : (
    <ErrorState
      title={title}
      message={isApiError(error) ? error.message : undefined}
      onRetry={onRetry}
    />
  );
}
