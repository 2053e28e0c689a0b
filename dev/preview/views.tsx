import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import { TileGrid } from '../../src/services/native/map/TileGrid';
import type {
  DatePickerProps,
  NativeViews,
  PinMapProps,
  QrScannerProps,
} from '../../src/services/nativeViews';
import { getSwitch, onSwitchChange } from './switches';

function DatePicker({
  date,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const [value, setValue] = useState(date);
  return (
    <Sheet title="System date picker" onDismiss={onDismiss}>
      <input
        type="date"
        aria-label="Picked date"
        value={value}
        min={minimumDate}
        max={maximumDate}
        onChange={event => setValue(event.target.value)}
      />
      <Button label="OK" isDisabled={!value} onPress={() => onSelect(value)} />
    </Sheet>
  );
}

function PinMap(props: PinMapProps) {
  return <TileGrid {...props} getTileUri={path => `/tiles/${path}`} />;
}

/** Scans the QR code that the panel last issued. */
function QrScanner({ isActive, onScan }: QrScannerProps) {
  const scanPayload = useEffectEvent(() => {
    const payload = getSwitch('qrPayload');
    if (payload) {
      localStorage.removeItem('switch.qrPayload');
      onScan(payload);
    }
  });

  useEffect(() => {
    if (isActive) {
      scanPayload();
      return onSwitchChange('qrPayload', () => scanPayload());
    }
  }, [isActive]);

  return <div className="camera" />;
}

export const browserViews: NativeViews = { DatePicker, PinMap, QrScanner };
