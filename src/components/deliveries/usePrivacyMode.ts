import { useEffect } from 'react';

import { privacyModeEntered, privacyModeExited, useAppDispatch } from '../../store';
import { hideToast } from '../ui';

/**
 * Defers the toasts and notification presses that could expose another employee's data until the
 * calling component unmounts.
 */
export function usePrivacyMode(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    hideToast();
    dispatch(privacyModeEntered());
    return () => {
      dispatch(privacyModeExited());
    };
  }, [dispatch]);
}
