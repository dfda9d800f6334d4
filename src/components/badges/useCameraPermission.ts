import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermissionState } from '../../services/BarcodeScanner';
import { useServices } from '../../services/ServicesContext';

/** Requests the camera permission on mount. `permission` is undefined until the user answers. */
export function useCameraPermission() {
  const { cameraPermission } = useServices();
  const [permission, setPermission] = useState<CameraPermissionState>();
  const requestPermission = useCallback(
    () => cameraPermission.request().then(setPermission),
    [cameraPermission],
  );

  useEffect(() => {
    requestPermission();
    // The user may return from the system settings. A request here would prompt in a loop,
    // because the prompt itself changes the app state.
    const subscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active' && (await cameraPermission.isGranted())) {
        setPermission('granted');
      }
    });
    return () => subscription.remove();
  }, [cameraPermission, requestPermission]);

  return { permission, requestPermission, openSettings: () => cameraPermission.openSettings() };
}
