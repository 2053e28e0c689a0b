import { useEffect, useState } from 'react';
import type { Position } from '../services/location';
import { useServices } from './useAppContext';

/** Asks for the location permission and one position. A refusal or failure leaves it null, silently. */
export function usePosition(isEnabled: boolean): Position | null {
  const { permissions, location, crashReporter } = useServices();
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(() => {
    if (isEnabled) {
      permissions
        .requestPermission('location')
        .then(status => (status === 'granted' ? location.getPosition() : null))
        .then(setPosition, crashReporter.reportError);
    }
  }, [isEnabled, permissions, location, crashReporter]);

  return position;
}
