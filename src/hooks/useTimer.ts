import { useNavigation } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';
import { findTimer, type Timer } from '../repositories/timerRepository';
import { stopTimer } from '../usecases/stopTimer';
import { useServices } from './useAppContext';
import { useUserAction } from './useUserAction';
import { useUserQuery } from './useUserQuery';

const SECOND_MS = 1000;

export function useTimer(): Timer | null {
  return (
    useUserQuery(['timer'], ({ database }) => findTimer(database)).data ?? null
  );
}

/** Returns a function that stops the timer and opens Log time, filled in with its first day. */
export function useStopTimer() {
  const navigation = useNavigation();
  const { runAction } = useUserAction(stopTimer, segment => {
    if (segment) {
      navigation.navigate('LogTime', { ...segment, isFromTimer: true });
    }
  });
  return runAction;
}

/** Renders the caller again each second while the timer runs. */
export function useElapsedSeconds({ startedAt, stoppedAt }: Timer): number {
  const { clock } = useServices();
  const [tickCount, countTick] = useReducer(count => count + 1, 0);
  useEffect(() => {
    if (!stoppedAt) {
      return clock.schedule(countTick, SECOND_MS);
    }
  }, [clock, stoppedAt, tickCount]);
  const endMs = stoppedAt ? Date.parse(stoppedAt) : clock.getNow().getTime();
  return Math.max(0, Math.floor((endMs - Date.parse(startedAt)) / SECOND_MS));
}
