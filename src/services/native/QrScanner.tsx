import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../nativeViews';

/** Android lists its cameras shortly after the first render. */
const DEVICE_TIMEOUT_MS = 3000;

export function QrScanner({ isActive, onScan, onUnavailable }: QrScannerProps) {
  const device = useCameraDevice('back');
  const hasScanned = useRef(false);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    hasScanned.current = false;
  }, [isActive]);

  useEffect(() => {
    if (device) {
      return undefined;
    }
    const timeoutId = setTimeout(() => reportUnavailable(), DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [device]);

  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    // Called for every frame that shows a code.
    onCodeScanned(codes) {
      const payload = codes.find(code => code.value)?.value;
      if (payload && isActive && !hasScanned.current) {
        hasScanned.current = true;
        onScan(payload);
      }
    },
  });

  return device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      codeScanner={codeScanner}
      // The default surface view ignores rounded corners and screen transitions.
      androidPreviewViewType="texture-view"
      onError={() => onUnavailable()}
    />
  ) : null;
}
