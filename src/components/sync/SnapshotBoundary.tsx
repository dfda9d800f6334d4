import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '../../hooks/useRefresh';
import { selectSyncStatus, useAppSelector } from '../../store';
import { isApiError } from '../../store/api';
import { ErrorState } from '../ui';

interface SnapshotBoundaryProps {
  /** Rendered during the first load, in the shape of `children`. */
  skeleton: ReactNode;
  children: ReactNode;
}

/** Renders `children` once the snapshot of the active scope is on the device. */
export function SnapshotBoundary({ skeleton, children }: SnapshotBoundaryProps) {
  const { t } = useTranslation('sync');
  const loadState = useAppSelector(state => selectSyncStatus(state).loadState);
  const error = useAppSelector(state => selectSyncStatus(state).error);
  const { onRefresh } = useRefresh();

  if (loadState === 'failed') {
    return (
      <ErrorState
        title={t('firstLoad.title')}
        message={isApiError(error) ? error.message : t('firstLoad.offline')}
        onRetry={onRefresh}
      />
    );
  }
  return loadState === 'ready' ? children : skeleton;
}
