import { createFakeServer } from '../../fakeServer/createFakeServer';
import { createSyncPhone } from './createSyncPhone';

/** A worker's phone that has pulled two activities. */
export async function setUpPhone({
  isOnline = true,
  isVideoWifiOnly = false,
} = {}) {
  const server = createFakeServer();
  const user = server.addUser();
  const leader = server.addUser({ role: 'leader' });
  const team = server.addTeam(server.addProject(), { leader, members: [user] });
  const activity = server.addActivity(team);
  const otherActivity = server.addActivity(team, { title: 'Clean the well' });
  const phone = createSyncPhone(server);
  await phone.updatePreferences({ isVideoWifiOnly });
  await phone.signIn(server.issueCode(user));
  await phone.setNetwork({ isOnline });
  server.requestPaths.length = 0;
  return { server, phone, user, leader, team, activity, otherActivity };
}

export function failRequest() {
  return Promise.reject(new TypeError('Network request failed'));
}

export function dropResponse(_request, forward) {
  return forward().then(failRequest);
}

/** The next request to `path` gets no answer. */
export function hangRequest(server, path) {
  const requestArrival = new Promise(resolve => {
    const removeFault = server.intercept(path, () => {
      removeFault();
      resolve();
      return new Promise(() => {});
    });
  });
  return { requestArrival };
}

export async function exhaustRetries(phone) {
  for (const delayMs of [30_000, 120_000, 600_000]) {
    await phone.advanceTime(delayMs);
  }
}
