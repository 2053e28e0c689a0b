import { getLocalDate, type CalendarDate } from '@waypost/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { getNextMidnight } from '../usecases/timerSegment';
import { useServices } from './useAppContext';

/** The phone's local date. It changes at midnight and on a return to the foreground. */
export function useToday(): CalendarDate {
  const { clock, lifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let cancelDelay = () => {};
      function scheduleChange() {
        const now = clock.getNow();
        cancelDelay();
        cancelDelay = clock.schedule(
          scheduleChange,
          getNextMidnight(now).getTime() - now.getTime(),
        );
        onChange();
      }
      scheduleChange();
      const unsubscribe = lifecycle.onForegroundChange(scheduleChange);
      return () => {
        cancelDelay();
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => getLocalDate(clock.getNow()));
}
