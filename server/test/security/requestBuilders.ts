// Each builder gives a function from a tenant to a request that is valid for that tenant.

export function withoutInput() {
  return {};
}

export function withQuery(createQuery) {
  return ({ ids }) => ({ query: createQuery(ids) });
}

export function withBody(createBody) {
  return ({ ids }) => ({ body: createBody(ids) });
}

/** `rowName` is a key of the tenant's `ids`, and fills the path's `{id}`. */
export function withId(rowName, createBody = undefined) {
  return ({ ids }) => ({
    params: { id: ids[rowName] },
    body: createBody?.(ids),
  });
}

export function withSelection(rowName, createOptions = undefined) {
  return withBody(ids => ({
    activityIds: [ids[rowName]],
    ...createOptions?.(ids),
  }));
}

export function createActivityFilter(ids) {
  return { projectId: ids.project, teamId: ids.team, templateId: ids.template };
}
