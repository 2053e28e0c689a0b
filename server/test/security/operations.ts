import { readFileSync } from 'node:fs';
import { resolveServerPath } from '../../src/paths';

const { paths, components } = JSON.parse(
  readFileSync(resolveServerPath('openapi.json'), 'utf8'),
);

/** The operations of `openapi.json` by route, such as `GET /admin/users/{id}`. */
export const OPERATIONS = Object.fromEntries(
  Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  ),
);

function resolveSchema(schema) {
  return schema.$ref
    ? components.schemas[schema.$ref.split('/').at(-1)]
    : schema;
}

/** Lists each input below `schema` as `{path, format, isEnum}`. An array is represented by its first item. */
function listSchemaInputs(reference, path) {
  const {
    format,
    enum: options,
    properties = {},
    items,
    anyOf = [],
    oneOf = [],
  } = resolveSchema(reference);
  return [
    { path, format, isEnum: Boolean(options) },
    ...Object.entries(properties).flatMap(([name, property]) =>
      listSchemaInputs(property, [...path, name]),
    ),
    ...(items ? listSchemaInputs(items, [...path, 0]) : []),
    ...[...anyOf, ...oneOf].flatMap(option => listSchemaInputs(option, path)),
  ];
}

/** The declared inputs of `route`, each with its path in a request of `sendRequest`. */
export function listInputs(route) {
  const { parameters = [], requestBody } = OPERATIONS[route];
  const schemas = [
    ...parameters.map(({ in: location, name, schema }) => [
      schema,
      [location === 'path' ? 'params' : location, name],
    ]),
    [requestBody?.content['application/json']?.schema, ['body']],
    [requestBody?.content['multipart/form-data']?.schema, ['form']],
  ];
  return schemas.flatMap(([schema, path]) =>
    schema ? listSchemaInputs(schema, path) : [],
  );
}

/** Lists `value` and everything inside it as `{path, value}`. */
export function listValues(value, path = []) {
  const hasChildren =
    typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
  return [
    { path, value },
    ...Object.entries(hasChildren ? value : {}).flatMap(([key, child]) =>
      listValues(child, [...path, Array.isArray(value) ? Number(key) : key]),
    ),
  ];
}

/** Returns a copy of `container` with `value` at `path`. */
export function replaceValue(container, [key, ...childPath], value) {
  if (key === undefined) {
    return value;
  }
  const copy =
    typeof key === 'number' ? [container ?? []].flat() : { ...container };
  copy[key] = replaceValue(container?.[key], childPath, value);
  return copy;
}
