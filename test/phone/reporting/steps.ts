import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createPhoneFixture,
  renderApp,
  renderSignedInApp,
  setOnline,
} from '../support/renderApp';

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

/** Lets a test fail the statements that `fixture.shouldFail` selects. */
function addDatabaseFaults(fixture) {
  const { databases } = fixture.services;
  const { openDatabase } = databases;
  databases.openDatabase = async (...parameters) => {
    const connection = await openDatabase(...parameters);
    fixture.selectRows = sql => connection.executeSql(sql, []);
    return {
      ...connection,
      executeSql: (sql, values) =>
        fixture.shouldFail?.(sql)
          ? Promise.reject(new Error('database or disk is full'))
          : connection.executeSql(sql, values),
    };
  };
}

/** A team with one activity, whose template has `fields` and a declaration. */
export function createReportingFixture({
  fields = [HOUSEHOLDS_FIELD],
  ...serviceOptions
} = {}) {
  const fixture = createPhoneFixture(serviceOptions);
  addDatabaseFaults(fixture);
  fixture.template = fixture.server.addTemplate({
    fields,
    declarationText: DECLARATION,
  });
  fixture.activity = fixture.server.addActivity(fixture.team, {
    templateId: fixture.template.id,
  });
  return fixture;
}

export async function pressButton(name) {
  const button = await waitFor(() => {
    const element = screen.queryByLabelText(name) ?? screen.getByText(name);
    expect(element).toBeEnabled();
    return element;
  });
  fireEvent.press(button);
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function openActivity(fixture, user = fixture.worker) {
  await renderSignedInApp(fixture, user);
  await pressText('Repair hand pump');
}

export async function openForm(fixture, actionName) {
  await openActivity(fixture);
  await pressButton(actionName);
  return fixture;
}

/** Restarts the app without the writes that a clean exit would make. */
export async function killAndRestartApp(fixture) {
  fixture.shouldFail = () => true;
  await screen.unmountAsync();
  await new Promise(setImmediate);
  fixture.shouldFail = undefined;
  await renderApp(fixture);
  await pressText('Repair hand pump');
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
  await waitFor(() =>
    expect(screen.queryAllByLabelText(buttonName).length).toBe(0),
  );
}

export function waitForRowCount(fixture, table, rowCount) {
  return waitFor(async () =>
    expect(await fixture.selectRows(`select * from ${table}`)).toHaveLength(
      rowCount,
    ),
  );
}

/** Leaves the activity's screen for the tab whose name matches `name`. */
export async function leaveForTab(name) {
  await pressButton('Back');
  fireEvent.press(await screen.findByRole('tab', { name }));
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
