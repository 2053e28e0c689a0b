import type { CalendarDate } from '@waypost/domain';
import type { ComponentType } from 'react';

/** Opens when it is mounted. The parent unmounts it after either callback. */
export interface DatePickerProps {
  date: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** Fills its parent with the bundled tiles and a pin at the centre. */
export interface PinMapProps {
  lat: number;
  lng: number;
}

/** Fills its parent with the camera image. Mount it only after the camera permission is granted. */
export interface QrScannerProps {
  isActive: boolean;
  /** Called at most once each time `isActive` becomes true. */
  onScan: (payload: string) => void;
  onUnavailable: () => void;
}

/** Components that only a phone can render. */
export interface NativeViews {
  DatePicker: ComponentType<DatePickerProps>;
  PinMap: ComponentType<PinMapProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
