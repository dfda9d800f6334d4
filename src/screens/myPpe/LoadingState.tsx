import { useTranslation } from 'react-i18next';

import { ErrorState, ListSkeleton } from '../../components/ui';
import { isApiError } from '../../store/api';

interface LoadingStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** A skeleton while the first request is in flight, and its error once it has failed. */
export function LoadingState({ error, onRetry }: LoadingStateProps) {
  const { t } = useTranslation('myPpe');
  return error === undefined ? (
    <ListSkeleton rowCount={4} />
  ) : (
    <ErrorState
      title={t('loadError.title')}
      message={isApiError(error) ? error.message : t('loadError.offline')}
      onRetry={onRetry}
    />
  );
}
