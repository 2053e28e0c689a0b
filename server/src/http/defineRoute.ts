import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';
import type { AppContext } from '../context';
import {
  authenticateRequest,
  type Access,
  type ActorByAccess,
} from './authentication';
import { readJsonBody } from './jsonBody';
import { parseInput } from './parseInput';
import { publishChange } from './publishChange';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteDescription {
  method: 'get' | 'post' | 'patch' | 'put' | 'delete' | 'head' | 'options';
  /** In OpenAPI syntax: `/admin/projects/{id}`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Types the handler's return value. Without it the route answers 204, unless the handler sent a response itself. */
  response?: z.ZodType;
  status?: 200 | 201;
  /** Describes what the schemas cannot: multipart bodies, file responses and headers. */
  openApi?: Partial<ZodOpenApiOperationObject>;
}

export interface Route extends RouteDescription {
  handleRequest: (
    context: AppContext,
    request: Request,
    response: Response,
  ) => Promise<void>;
}

interface HandlerInput<Description extends RouteDescription> {
  context: AppContext;
  actor: ActorByAccess[Description['access']];
  params: Parsed<Description['params']>;
  query: Parsed<Description['query']>;
  body: Parsed<Description['body']>;
  request: Request;
  response: Response;
}

type HandlerOutput<Description extends RouteDescription> =
  Description['response'] extends z.ZodType
    ? z.output<Description['response']>
    : void;

/** Derives authentication, validation, the handler's types and the OpenAPI entry from one description. */
export function defineRoute<Description extends RouteDescription>(
  description: Description,
  handler: (
    input: HandlerInput<Description>,
  ) => Promise<HandlerOutput<Description>>,
): Route {
  async function handleRequest(
    context: AppContext,
    request: Request,
    response: Response,
  ) {
    const actor = await authenticateRequest(
      context,
      request,
      description.access,
    );
    // A refused probe would make a load balancer or a phone treat the server as down.
    if (!description.path.startsWith('/health')) {
      await context.requestLimiter.countRequest(
        request,
        response,
        actor?.userId,
      );
    }
    const params =
      description.params && parseInput(description.params, request.params);
    const query =
      description.query && parseInput(description.query, request.query);
    const body =
      description.body &&
      parseInput(
        description.body,
        await readJsonBody(request, response, description.access),
      );

    const output = await handler({
      context,
      actor,
      params,
      query,
      body,
      request,
      response,
    } as HandlerInput<Description>);
    publishChange(context, actor, request, response);

    if (description.response) {
      response.status(description.status ?? 200).json(output);
    } else if (!response.headersSent) {
      response.status(204).end();
    }
  }
  return { ...description, handleRequest };
}
