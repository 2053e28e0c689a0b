import { findTimer, updateTimer } from '../repositories/timerRepository';
import { getFirstSegment } from './timerSegment';
import type { UserContext } from './userContext';

/** Returns the first segment to log, or null without a timer. Stopping again keeps the first stop time. */
export function stopTimer({ database, services }: UserContext) {
  return database.transaction().execute(async transaction => {
    const timer = await findTimer(transaction);
    if (!timer) {
      return null;
    }
    const stoppedAt = timer.stoppedAt ?? services.clock.getNow().toISOString();
    await updateTimer(transaction, { stoppedAt });
    const { date, minutes } = getFirstSegment(timer.startedAt, stoppedAt);
    return { activityId: timer.activityId, date, minutes };
  });
}
