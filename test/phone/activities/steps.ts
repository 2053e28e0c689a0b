import { pressText, typeText } from '../support/steps';

export const MINUTE_MS = 60_000;

export async function submitTimeForm({ hours = '', minutes = '' }) {
  await typeText('Hours', hours);
  await typeText('Minutes', minutes);
  await pressText(/^Save( \d|$)/);
}

export async function logDuration(duration) {
  await pressText('Log time');
  await submitTimeForm(duration);
}

export function listStoredEntries({ server }) {
  return server.store.timeEntries.map(({ date, minutes }) => ({
    date,
    minutes,
  }));
}
