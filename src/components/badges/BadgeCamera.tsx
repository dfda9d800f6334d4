import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { fixedColors, radius, sizes, spacing } from '../../styles';
import { EmptyState, IconButton, Text } from '../ui';
import { useCameraPermission } from './useCameraPermission';

const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

/**
 * The viewfinder, or the reason why the camera cannot be used. `onCodeRead` receives a trimmed
 * code once, however long it stays in view.
 */
export function BadgeCamera({ onCodeRead }: { onCodeRead: (code: string) => void }) {
  const { t } = useTranslation('badges');
  const { BarcodeScanner } = useServices();
  const { permission, requestPermission, openSettings } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const lastCode = useRef('');

  function handleCodeRead(text: string) {
    const code = text.trim();
    if (code !== '' && code !== lastCode.current) {
      lastCode.current = code;
      onCodeRead(code);
    }
  }

  function restartCamera() {
    setHasFailed(false);
    return requestPermission();
  }

  const state = hasFailed ? 'unavailable' : permission;
  if (state !== undefined && state !== 'granted') {
    return (
      <EmptyState
        icon={state === 'unavailable' ? 'camera-off-outline' : 'camera-outline'}
        satelliteIcons={['qrcode', 'badge-account-horizontal-outline']}
        title={t(`camera.${state}.title`)}
        message={t(`camera.${state}.message`)}
        action={{
          label: t(`camera.${state}.action`),
          onPress: state === 'blocked' ? openSettings : restartCamera,
        }}
      />
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        {state === 'granted' && (
          <>
            <BarcodeScanner
              isTorchOn={isTorchOn}
              onCodeRead={handleCodeRead}
              onError={() => setHasFailed(true)}
            />
            <View style={styles.frame}>
              {CORNER_ROTATIONS.map(rotate => (
                <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
                  <View style={styles.corner} />
                </View>
              ))}
            </View>
            <View style={styles.torch}>
              <IconButton
                icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
                label={t(isTorchOn ? 'torchOff' : 'torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            </View>
          </>
        )}
      </View>
      <Text color="textSecondary" align="center">
        {t('instruction')}
      </Text>
    </>
  );
}

const { minHeight, frame, corner, strokeWidth } = sizes.viewfinder;

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: fixedColors.viewfinderBackground,
  },
  frame: { width: frame, height: frame, pointerEvents: 'none' },
  corner: {
    width: corner,
    height: corner,
    borderTopWidth: strokeWidth,
    borderLeftWidth: strokeWidth,
    borderTopLeftRadius: radius.sheet,
    borderColor: fixedColors.accent,
  },
  torch: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
