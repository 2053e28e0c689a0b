import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { createFieldError } from '../errors';
import type { Access } from './authentication';

const MAX_JSON_BODY_BYTES = 5 * 1024 * 1024;
const MAX_PUBLIC_JSON_BODY_BYTES = 16 * 1024;
const MAX_NESTING_DEPTH = 20;

const parseJson = promisify(express.json({ limit: MAX_JSON_BODY_BYTES }));
const parsePublicJson = promisify(
  express.json({ limit: MAX_PUBLIC_JSON_BODY_BYTES }),
);

function exceedsDepth(value: unknown, depth: number): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    (depth === 0 ||
      Object.values(value).some(child => exceedsDepth(child, depth - 1)))
  );
}

/** Routes call this after authentication, so a refused request's body is never parsed. */
export async function readJsonBody(
  request: Request,
  response: Response,
  access: Access = 'signedIn',
): Promise<unknown> {
  await (access === 'public' ? parsePublicJson : parseJson)(request, response);
  if (exceedsDepth(request.body, MAX_NESTING_DEPTH)) {
    throw createFieldError(
      'body',
      `must not nest deeper than ${MAX_NESTING_DEPTH} levels`,
    );
  }
  return request.body;
}
