import { createHash, randomUUID } from 'node:crypto';

export async function sendRequest(
  backend,
  path,
  { json = undefined, ...init } = {},
) {
  const response = await backend.fetch(
    new Request(`${backend.url}${path}`, {
      ...init,
      ...(json && {
        method: 'POST',
        body: JSON.stringify(json),
        headers: { ...init.headers, 'Content-Type': 'application/json' },
      }),
    }),
  );
  const text = await response.text();
  const isJson =
    text !== '' &&
    response.headers.get('Content-Type')?.includes('application/json');
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isJson ? JSON.parse(text) : text,
  };
}

export async function signIn(backend, user) {
  const { qrToken } = await backend.issueCode(user);
  const { body: session } = await sendRequest(backend, '/auth/qr', {
    json: { qrToken },
  });
  const sendAuthorized = (path, init = {}) =>
    sendRequest(backend, path, {
      ...init,
      headers: {
        ...init.headers,
        Authorization: `Bearer ${session.accessToken}`,
      },
    });
  return {
    ...session,
    send: sendAuthorized,
    push: async (...items) =>
      (await sendAuthorized('/sync/push', { json: { items } })).body
        .itemStatuses,
    pull: async (query = {}) =>
      (await sendAuthorized(`/sync/pull?${new URLSearchParams(query)}`)).body,
  };
}

export function createItem(type, activity, fields = {}) {
  return {
    type,
    id: randomUUID(),
    createdAt: '2026-03-10T09:00:00.000Z',
    activityId: activity.id,
    ...fields,
  };
}

export function createTimeEntry(activity, fields = {}) {
  return createItem('time_entry', activity, {
    date: '2026-03-10',
    minutes: 90,
    note: '',
    ...fields,
  });
}

export function createUpdateWithFile(activity, content) {
  const id = randomUUID();
  const update = createItem('update', activity, {
    body: 'Pump repaired',
    attachmentIds: [id],
    declarationAccepted: true,
  });
  const attachment = {
    type: 'attachment',
    id,
    createdAt: update.createdAt,
    updateId: update.id,
    fileName: 'notes.txt',
    mime: 'text/plain',
    bytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
  };
  return [update, attachment];
}
