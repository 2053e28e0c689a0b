import { screen } from '@testing-library/react-native';
import {
  createPhoneFixture,
  killAndRestartApp,
  openActivity,
} from '../support/renderApp';
import {
  openTab,
  pressButton,
  pressText,
  setOnline,
  typeText,
  waitUntilLabelAbsent,
} from '../support/steps';

export const MEGABYTE = 1024 * 1024;
export const DECLARATION = 'I confirm that this work was done on site.';

export function createField(key, type, label, overrides = {}) {
  return {
    key,
    type,
    label: { en: label },
    required: false,
    options: [],
    ...overrides,
  };
}

export const HOUSEHOLDS_FIELD = createField(
  'households',
  'number',
  'Households served',
  { required: true },
);

/** A team with one activity, whose template has `fields` and a declaration. */
export function createReportingFixture({
  fields = [HOUSEHOLDS_FIELD],
  ...serviceOptions
} = {}) {
  const fixture = createPhoneFixture(serviceOptions);

  fixture.template = fixture.server.addTemplate({
    fields,
    declarationText: DECLARATION,
  });
  fixture.activity = fixture.server.addActivity(fixture.team, {
    templateId: fixture.template.id,
  });
  return fixture;
}

export async function openForm(fixture, actionName) {
  await openActivity(fixture);
  await pressButton(actionName);
  return fixture;
}

export async function killAndReopenActivity(fixture) {
  await killAndRestartApp(fixture);
  await pressText(fixture.activity.title);
}

export async function takePhoto(expectedCount) {
  await pressButton('Photo');
  await screen.findByText(`${expectedCount} of 10`);
}

export function setPickedFiles({ services }, fileOptions) {
  services.mediaPicker.pickFiles = async () =>
    fileOptions.map(services.files.createPickedFile);
}

export async function submitForm(buttonName) {
  await pressButton(buttonName);
  await waitUntilLabelAbsent(buttonName);
}

/** Leaves the activity's screen for the tab whose name matches `name`. */
export async function leaveForTab(name) {
  await pressButton('Back');
  await openTab(name);
}

/** Saves an update with one photo while offline, and opens Sync center. */
export async function queueUpdate(fixture) {
  await openForm(fixture, 'New update');
  await setOnline(fixture, false);
  await typeText('What happened?', 'The pump works');
  await takePhoto(1);
  await submitForm('Save update');
  await leaveForTab(/Sync/);
  return fixture;
}
