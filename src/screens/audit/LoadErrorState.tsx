import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ui';
import { isApiError, isOfflineError } from '../../store/api';

export function LoadErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation(['audit', 'common']);
  return isOfflineError(error) ? (
    <ErrorState
      icon="cloud-off-outline"
      title={t('common:error.noConnection')}
      message={t('connectionRequired')}
      onRetry={onRetry}
    />
  ) : (
    <ErrorState message={isApiError(error) ? error.message : undefined} onRetry={onRetry} />
  );
}
