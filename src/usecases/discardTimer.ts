import { deleteTimer } from '../repositories/timerRepository';
import type { UserContext } from './userContext';

export function discardTimer({ database }: UserContext): Promise<void> {
  return deleteTimer(database);
}
