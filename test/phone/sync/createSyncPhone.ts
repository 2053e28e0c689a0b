import { findActivity } from '../../../src/repositories/activityRepository';
import { listTimelineRecords } from '../../../src/repositories/timelineRepository';
import { createAppContext } from '../../../src/usecases/appContext';
import { createUpdate } from '../../../src/usecases/createUpdate';
import { logTime } from '../../../src/usecases/logTime';
import { closeSession } from '../../../src/usecases/session/closeSession';
import { restoreSession } from '../../../src/usecases/session/restoreSession';
import { signIn } from '../../../src/usecases/session/signIn';
import { signOut } from '../../../src/usecases/session/signOut';
import { updatePreferences } from '../../../src/usecases/updatePreferences';
import { createFakeServices } from '../../fakes/fakeServices';
import { importFakeFile } from '../../fakes/importFakeFile';

/** The app without its screens. Each action resolves when the sync that it triggered has ended. */
export function createSyncPhone(
  server,
  services = createFakeServices({ sqlite3, fetch: server.fetch }),
) {
  let app = createAppContext(services);
  const getContext = () => app.sessionStore.getState().context;
  const waitUntilIdle = () => getContext()?.synchronizer.waitUntilIdle();
  const listRows = table =>
    getContext().database.selectFrom(table).selectAll().execute();

  function defineAction(action) {
    return async (...parameters) => {
      const result = await action(...parameters);
      await waitUntilIdle();
      return result;
    };
  }

  async function saveTimeEntry(activity, minutes) {
    await logTime(getContext(), {
      activityId: activity.id,
      date: '2026-03-10',
      minutes,
      note: '',
    });
    return (await listRows('timeEntries')).at(-1).id;
  }

  return {
    services,
    getContext,
    waitUntilIdle,
    listRows,
    saveTimeEntry,
    logTime: defineAction(saveTimeEntry),
    createUpdate: defineAction(
      async (activity, { body = 'Pump repaired', files = [] }) =>
        createUpdate(getContext(), {
          activityId: activity.id,
          body,
          files: await Promise.all(
            files.map(file => importFakeFile(getContext(), file)),
          ),
          isDeclarationAccepted: false,
          declarationText: null,
          position: null,
        }),
    ),
    signIn: defineAction(({ qrToken }) => signIn(app, server.url, { qrToken })),
    signOut: () => signOut(app, { wasRevoked: false }),
    updatePreferences: changes => updatePreferences(app, changes),
    restartApp: defineAction(async () => {
      await closeSession(app);
      app = createAppContext(services);
      await restoreSession(app);
    }),
    syncNow: defineAction(() => getContext().synchronizer.syncNow()),
    setNetwork: defineAction(services.network.setState),
    advanceTime: defineAction(services.clock.advance),
    receivePushMessage: defineAction(services.push.emitSampleMessage),
    /** SQLite reports a full disk when the database would exceed `max_page_count`. */
    setDiskFull(isFull) {
      for (const { database } of services.databases.databasesByName.values()) {
        database.exec(`pragma max_page_count = ${isFull ? 1 : 1_000_000}`);
      }
    },
    getStatus: () => getContext().synchronizer.status.getState(),
    getToast: () => app.toastStore.getState().toast,
    countRequests: path =>
      server.requestPaths.filter(requestPath => requestPath === path).length,
    async getLoggedMinutes(activity) {
      const { database, user } = getContext();
      return (await findActivity(database, user.id, activity.id)).loggedMinutes;
    },
    async getRecordState(activity, recordId) {
      const records = await listTimelineRecords(
        getContext().database,
        activity.id,
      );
      return records.find(({ id }) => id === recordId).syncState;
    },
    async listVisibleTitles() {
      const activities = await listRows('activities');
      return activities
        .filter(({ isVisible }) => isVisible)
        .map(({ title }) => title)
        .sort();
    },
  };
}
