import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import type { Access } from './authentication';
import type { Route } from './defineRoute';
import { errorSchema } from './schemas';
import { SESSION_COOKIE_NAME } from './sessionCookie';

const SECURITY_BY_ACCESS: Record<Access, Record<string, string[]>[]> = {
  public: [],
  phone: [{ accessToken: [] }],
  coordinator: [{ sessionCookie: [] }],
  signedIn: [{ accessToken: [] }, { sessionCookie: [] }],
  apiKey: [{ apiKey: [] }],
};

export function describeJson(schema: z.ZodType) {
  return { content: { 'application/json': { schema } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const successResponses = route.response
    ? {
        [route.status ?? 200]: {
          description: 'Success',
          ...describeJson(route.response),
        },
      }
    : { 204: { description: 'Success' } };
  return {
    summary: route.summary,
    security: SECURITY_BY_ACCESS[route.access],
    requestParams: {
      path: route.params ?? z.object({}),
      query: route.query ?? z.object({}),
    },
    requestBody: route.body && { required: true, ...describeJson(route.body) },
    ...route.openApi,
    responses: {
      ...(route.openApi?.responses ?? successResponses),
      default: { description: 'Error', ...describeJson(errorSchema) },
    },
  };
}

export function createOpenApiDocument(routes: Route[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = {
      ...paths[route.path],
      [route.method]: describeOperation(route),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Waypost API', version: '1.0.0' },
    paths,
    components: {
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer' },
        apiKey: { type: 'http', scheme: 'bearer' },
        sessionCookie: {
          type: 'apiKey',
          in: 'cookie',
          name: SESSION_COOKIE_NAME,
        },
      },
    },
  });
}
