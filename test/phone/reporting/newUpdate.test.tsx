import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openActivity, recreateScreens } from '../support/renderApp';
import {
  pressButton,
  pressText,
  setOnline,
  typeText,
  waitForRowCount,
} from '../support/steps';
import {
  createReportingFixture,
  DECLARATION,
  killAndReopenActivity,
  openForm,
  submitForm,
  takePhoto,
} from './steps';

async function saveText(fixture) {
  await typeText('What happened?', 'The pump works');
  await submitForm('Save update');
  await waitFor(() => expect(fixture.server.store.updates).toHaveLength(1));
  return fixture.server.store.updates[0];
}

describe('saving an update', () => {
  it('Acceptance check 8: Update with media', async () => {
    const fixture = await openForm(createReportingFixture(), 'New update');
    await takePhoto(1);
    await takePhoto(2);
    await pressText(DECLARATION);
    await submitForm('Save update');

    await pressText(/2 attachments/);

    await waitFor(() =>
      expect(screen.getAllByText('Uploaded')).toHaveLength(2),
    );
    expect(fixture.server.store.updates).toMatchObject([
      { declarationAccepted: true, declarationText: DECLARATION },
    ]);
  });

  it('needs text or an attachment', async () => {
    await openForm(createReportingFixture(), 'New update');
    await typeText('What happened?', '   ');

    await pressButton('Save update');

    expect(
      await screen.findByText('Write something or add an attachment.'),
    ).toBeOnTheScreen();
  });

  it('stores one record for a double tap', async () => {
    const fixture = await openForm(createReportingFixture(), 'New update');
    await setOnline(fixture, false);
    await typeText('What happened?', 'The pump works');
    const button = screen.getByRole('button', { name: 'Save update' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Saved on your phone');
    expect(await fixture.selectRows('select body from updates')).toEqual([
      { body: 'The pump works' },
    ]);
    expect(await fixture.selectRows('select id from drafts')).toEqual([]);
  });

  it('keeps the text and the draft when the save fails', async () => {
    const fixture = await openForm(createReportingFixture(), 'New update');
    await typeText('What happened?', 'The pump works');
    fixture.shouldFail = sql => sql.startsWith('insert into "outbox"');

    await pressButton('Save update');

    await screen.findByText(/^That could not be saved/);
    expect(screen.getByDisplayValue('The pump works')).toBeOnTheScreen();
    await waitForRowCount(fixture, 'updates', 0);
    await waitForRowCount(fixture, 'drafts', 1);
  });
});

describe('the position of an update', () => {
  it('is asked for only when the form opens', async () => {
    const fixture = createReportingFixture();
    await openActivity(fixture);
    expect(fixture.services.permissions.requestedNames).toEqual([]);

    await pressButton('New update');

    await screen.findByText('Location added, accurate to 8 m');
    expect(await saveText(fixture)).toMatchObject({
      lat: -1.8467,
      lng: 38.2085,
    });
  });

  it('is left out silently when the permission is refused', async () => {
    const fixture = createReportingFixture();
    fixture.services.permissions.statuses.location = 'blocked';
    await openForm(fixture, 'New update');
    await typeText('What happened?', 'The');

    expect(screen.queryByText(/Location added|settings/)).toBeNull();
    expect(await saveText(fixture)).toMatchObject({ lat: null, lng: null });
  });

  it('is not awaited by Save', async () => {
    const fixture = createReportingFixture();
    fixture.services.location.getPosition = () => new Promise(() => {});
    await openForm(fixture, 'New update');

    expect(await saveText(fixture)).toMatchObject({ lat: null, lng: null });
  });
});

describe('the draft of an update', () => {
  it('keeps the last keystroke when the form is left within the autosave delay', async () => {
    await openForm(createReportingFixture(), 'New update');
    await typeText('What happened?', 'The pump works');

    await pressButton('Close');
    await pressText('Continue your draft update');

    expect(await screen.findByDisplayValue('The pump works')).toBeOnTheScreen();
  });

  it('is saved when the app goes to the background', async () => {
    const fixture = await openForm(createReportingFixture(), 'New update');
    await typeText('What happened?', 'The pump works');

    await act(async () => void fixture.services.lifecycle.setForeground(false));

    await waitForRowCount(fixture, 'drafts', 1);
  });

  it('restores the text and earlier photos when the app is killed while the camera is open', async () => {
    const fixture = await openForm(createReportingFixture(), 'New update');
    await takePhoto(1);
    await typeText('What happened?', 'The pump works');
    const pickFiles = jest.fn(() => new Promise(() => {}));
    fixture.services.mediaPicker.pickFiles = pickFiles;
    await pressButton('Photo');
    await waitFor(() => expect(pickFiles).toHaveBeenCalled());

    await killAndReopenActivity(fixture);
    await pressButton('New update');

    expect(await screen.findByDisplayValue('The pump works')).toBeOnTheScreen();
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('receives the photo when Android destroys the screens behind the camera', async () => {
    const fixture = await openForm(createReportingFixture(), 'New update');
    const { files, mediaPicker } = fixture.services;
    let finishCapture;
    mediaPicker.pickFiles = () =>
      new Promise(resolve => {
        finishCapture = resolve;
      });
    await pressButton('Photo');
    await waitFor(() => expect(finishCapture).toBeDefined());

    await recreateScreens(fixture);
    finishCapture([files.createPickedFile()]);
    await waitForRowCount(fixture, 'drafts', 1);
    await pressText(fixture.activity.title);
    await pressButton('New update');

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  it('is deleted with its file when the form is emptied', async () => {
    const fixture = await openForm(createReportingFixture(), 'New update');
    await takePhoto(1);
    await waitForRowCount(fixture, 'drafts', 1);

    await pressButton('Remove photo.jpg');
    await pressButton('Close');

    await waitForRowCount(fixture, 'drafts', 0);
    await waitFor(() =>
      expect(fixture.services.files.contentsByPath.size).toBe(0),
    );
  });

  it('is discarded after a confirmation', async () => {
    const fixture = await openForm(createReportingFixture(), 'New update');
    await takePhoto(1);

    await pressButton('Discard draft');
    await pressButton('Discard');

    await waitForRowCount(fixture, 'drafts', 0);
  });

  it('asks before leaving when it could not be saved', async () => {
    const fixture = await openForm(createReportingFixture(), 'New update');
    await typeText('What happened?', 'The pump works');
    fixture.shouldFail = sql => sql.startsWith('replace into "drafts"');
    await act(async () => fixture.services.clock.advance(1000));
    await screen.findByText(/^Your latest changes could not be saved/);

    await pressButton('Close');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
