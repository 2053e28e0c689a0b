import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderSignedInApp } from '../support/renderApp';
import {
  advanceClock,
  openTab,
  pressButton,
  pressText,
  setOnline,
  typeText,
  waitForRowCount,
} from '../support/steps';
import {
  createReportingFixture,
  leaveForTab,
  openForm,
  queueUpdate,
  setPickedFiles,
  submitForm,
} from './steps';

/** Answers the next push with a per-item refusal. */
async function rejectQueuedItems(fixture, code) {
  const removeInterceptor = fixture.server.intercept(
    '/sync/push',
    async request => {
      const { items } = await request.json();
      return Response.json({
        itemStatuses: items.map(({ id }) => ({ id, status: 422, code })),
      });
    },
  );
  await setOnline(fixture, true);
  await screen.findByText('Some items were not sent');
  removeInterceptor();
}

async function createRejectedUpdate() {
  const fixture = await queueUpdate(createReportingFixture());
  await rejectQueuedItems(fixture, 'invalid_item');
  return fixture;
}

async function closeActivityAndSync(fixture) {
  fixture.server.completeActivity(fixture.activity);
  await setOnline(fixture, true);
}

describe('the state of Sync center', () => {
  it('lists a record and its photo while offline, and nothing after the sync', async () => {
    const fixture = await queueUpdate(createReportingFixture());
    await screen.findByText('You are offline');
    expect(screen.getAllByText('Pending')).toHaveLength(2);

    await setOnline(fixture, true);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(screen.getByText('Last sync: Today at 9:00')).toBeOnTheScreen();
  });

  it('shows the progress of an upload', async () => {
    const fixture = await queueUpdate(createReportingFixture());
    fixture.services.fileTransfer.uploadMultipart = ({
      onProgress,
      signal,
    }) => {
      onProgress(9);
      return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      );
    };

    await setOnline(fixture, true);

    expect(
      await screen.findByRole('progressbar', {
        name: 'Uploading',
        value: { now: 25 },
      }),
    ).toBeOnTheScreen();
  });

  it('asks for a sign-in when the session has expired', async () => {
    const fixture = await queueUpdate(createReportingFixture());
    fixture.server.expireSessions();

    await setOnline(fixture, true);

    expect(
      await screen.findByRole('button', { name: 'Sign in again' }),
    ).toBeOnTheScreen();
  });

  it('offers no discard for a record that ran out of retries', async () => {
    const fixture = await queueUpdate(createReportingFixture());
    fixture.server.switches.isOffline = true;
    await setOnline(fixture, true);
    for (const [index, delayMs] of [30_000, 120_000, 600_000].entries()) {
      await waitForRowCount(
        fixture,
        `outbox where attemptCount = ${index + 1}`,
        1,
      );
      await screen.findByText('Waiting to sync');
      await advanceClock(fixture, delayMs);
    }

    await screen.findByText('The server could not be reached');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Discard|Correct/ }),
    ).toBeNull();
  });

  it('holds a video for Wi-Fi until "Send now"', async () => {
    const fixture = createReportingFixture();
    await renderSignedInApp(fixture);
    await act(async () => fixture.services.network.setState({ isWifi: false }));
    await openTab(/Settings/);
    fireEvent(
      await screen.findByLabelText('Videos on Wi-Fi only'),
      'valueChange',
      true,
    );
    fireEvent.press(screen.getByRole('tab', { name: /Activities/ }));
    await pressText('Repair hand pump');
    await pressButton('New update');
    setPickedFiles(fixture, [{ fileName: 'pump.mp4', mime: 'video/mp4' }]);
    await pressButton('Video');
    await screen.findByText('1 of 10');
    await submitForm('Save update');
    await leaveForTab(/Sync/);
    await screen.findByText('Waiting for Wi-Fi');

    await pressButton('Send now');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('keeps a draft on a closed activity readable', async () => {
    const fixture = await openForm(createReportingFixture(), 'Fill result');
    await setOnline(fixture, false);
    await typeText('Households served', '42');
    await submitForm('Save draft');
    await leaveForTab(/Sync/);
    await closeActivityAndSync(fixture);

    await pressButton('View');

    await screen.findByText(/^This activity is closed/);
    expect(screen.getByText('42')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });
});

describe('a rejected item', () => {
  it('Acceptance check 10: Closed activity', async () => {
    const fixture = await queueUpdate(createReportingFixture());

    await closeActivityAndSync(fixture);

    expect(await screen.findByText('Activity closed')).toBeOnTheScreen();
    await pressButton('View');
    expect(await screen.findByText('The pump works')).toBeOnTheScreen();
  });

  it('is sent with its photo by Retry', async () => {
    const { server } = await createRejectedUpdate();

    await pressButton('Retry');

    await screen.findByText('Everything is synced');
    expect(server.store.attachments).toMatchObject([
      { remoteKey: expect.any(String) },
    ]);
  });

  it('is deleted with its photo after a confirmation', async () => {
    const fixture = await createRejectedUpdate();

    await pressButton('Discard');
    await pressButton('Discard permanently');

    await screen.findByText('Discarded');
    await waitForRowCount(fixture, 'updates', 0);
    expect(fixture.services.files.contentsByPath.size).toBe(0);
  });

  it('is kept when a reopen sends it while the confirmation is open', async () => {
    const fixture = await queueUpdate(createReportingFixture());
    await closeActivityAndSync(fixture);
    await pressButton('Discard');
    fixture.server.reopenActivity(fixture.activity);
    await act(async () => void fixture.services.lifecycle.setForeground(true));
    await waitForRowCount(fixture, 'uploads', 0);

    await pressButton('Discard permanently');

    await screen.findByText('This item has been sent again, so it was kept.');
    await waitForRowCount(fixture, 'updates', 1);
  });

  it('is replaced by its correction, under a new id and with its photo', async () => {
    const fixture = await createRejectedUpdate();
    const [original] = await fixture.selectRows('select id from updates');

    await pressButton('Correct');
    await typeText('What happened?', 'The pump works again');
    await submitForm('Save update');

    await screen.findByText('Everything is synced');
    const { updates, attachments } = fixture.server.store;
    expect(updates).toMatchObject([
      { body: 'The pump works again', lat: -1.8467 },
    ]);
    expect(updates[0].id).not.toBe(original.id);
    expect(attachments).toMatchObject([
      { updateId: updates[0].id, remoteKey: expect.any(String) },
    ]);
    await waitForRowCount(fixture, 'updates', 1);
  });

  it('loses nothing when its correction is abandoned', async () => {
    const fixture = await createRejectedUpdate();
    await pressButton('Correct');
    await typeText('What happened?', 'Another text');
    await pressButton('Remove photo.jpg');
    await pressButton('Close');
    await waitForRowCount(fixture, 'drafts', 1);

    await pressButton('Retry');

    await screen.findByText('Everything is synced');
    expect(fixture.server.store.updates).toMatchObject([
      { body: 'The pump works' },
    ]);
  });

  it('opens a result for correction with its answers', async () => {
    const fixture = await openForm(createReportingFixture(), 'Fill result');
    await setOnline(fixture, false);
    await typeText('Households served', '42');
    await submitForm('Submit');
    await leaveForTab(/Sync/);
    await rejectQueuedItems(fixture, 'invalid_result');

    await pressButton('Correct');
    await screen.findByDisplayValue('42');
    await submitForm('Submit');

    await waitFor(() =>
      expect(fixture.server.store.results).toMatchObject([
        { values: { households: 42 } },
      ]),
    );
    await waitForRowCount(fixture, 'results', 1);
  });

  it('explains a missing file, which can be discarded without its record', async () => {
    const fixture = await queueUpdate(createReportingFixture());
    fixture.services.files.contentsByPath.clear();
    await setOnline(fixture, true);
    await screen.findByText('The file is no longer on your phone');

    await pressButton('Discard');
    await pressButton('Discard permanently');

    await screen.findByText('Everything is synced');
    expect(fixture.server.store.updates).toHaveLength(1);
  });
});
