/** Any 2xx status. */
export const ALLOWED = 'allowed';

const UNAUTHENTICATED = {
  anonymous: 401,
  worker: 401,
  otherLeader: 401,
  readKey: 401,
  writeKey: 401,
  coordinator: 401,
  foreignCoordinator: 401,
  foreignWorker: 401,
  foreignWriteKey: 401,
};

/** `owner` is the role for which the route's request is valid; the last three roles belong to another organisation. */
function definePolicy(owner, outcomes = {}) {
  return {
    owner,
    outcomes: { ...UNAUTHENTICATED, [owner]: ALLOWED, ...outcomes },
  };
}

function allowRoles(...roles) {
  return Object.fromEntries(roles.map(role => [role, ALLOWED]));
}

export const PUBLIC = definePolicy(
  'anonymous',
  allowRoles(...Object.keys(UNAUTHENTICATED)),
);
export const OWN_SESSION = definePolicy(
  'worker',
  allowRoles(
    'otherLeader',
    'coordinator',
    'foreignCoordinator',
    'foreignWorker',
  ),
);

/** Another organisation's coordinator is served from their own data. */
export const OWN_ORGANISATION = definePolicy(
  'coordinator',
  allowRoles('foreignCoordinator'),
);
/** The request names a row, which does not exist for another organisation. */
export const OWN_ROW = definePolicy('coordinator', { foreignCoordinator: 404 });

export const OWN_SCOPE = definePolicy(
  'worker',
  allowRoles('otherLeader', 'foreignWorker'),
);
export const ASSIGNED_WORKER = definePolicy('worker', {
  otherLeader: 403,
  foreignWorker: 404,
});
export const FILE_AUTHOR = definePolicy('worker', {
  otherLeader: 404,
  foreignWorker: 404,
});
export const FILE_VIEWER = definePolicy('worker', {
  coordinator: ALLOWED,
  otherLeader: 404,
  foreignCoordinator: 404,
  foreignWorker: 404,
});

export const ANY_KEY = definePolicy(
  'readKey',
  allowRoles('writeKey', 'foreignWriteKey'),
);
export const WRITE_KEY = definePolicy('writeKey', {
  readKey: 403,
  foreignWriteKey: ALLOWED,
});
/** The body refers to rows by id. */
export const WRITE_KEY_REFERENCE = definePolicy('writeKey', {
  readKey: 403,
  foreignWriteKey: 422,
});
