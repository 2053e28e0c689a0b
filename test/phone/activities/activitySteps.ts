import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPhoneFixture, renderSignedInApp } from '../support/renderApp';

export const MINUTE_MS = 60_000;

export function createActivityFixture(
  activityFields = {},
  serviceOptions = {},
) {
  const fixture = createPhoneFixture(serviceOptions);
  return {
    ...fixture,
    activity: fixture.server.addActivity(fixture.team, activityFields),
  };
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function fillInput(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function openActivity(fixture, user = fixture.worker) {
  await renderSignedInApp(fixture, user);
  await pressText(fixture.activity.title);
  await screen.findByText(/ timeline$/);
}

export async function submitTimeForm({ hours = '', minutes = '' }) {
  await fillInput('Hours', hours);
  await fillInput('Minutes', minutes);
  await pressText(/^Save( \d|$)/);
}

export async function logDuration(duration) {
  await pressText('Log time');
  await submitTimeForm(duration);
}

/** A return to the foreground starts a sync. */
export function triggerSync({ services }) {
  return act(async () => void services.lifecycle.setForeground(true));
}

export function listStoredEntries({ server }) {
  return server.store.timeEntries.map(({ date, minutes }) => ({
    date,
    minutes,
  }));
}
