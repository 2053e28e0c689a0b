import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';

const MAX_JSON_BODY_BYTES = 5 * 1024 * 1024;

const parseJson = promisify(express.json({ limit: MAX_JSON_BODY_BYTES }));

/** Routes call this after authentication, so a refused request's body is never parsed. */
export async function readJsonBody(
  request: Request,
  response: Response,
): Promise<unknown> {
  await parseJson(request, response);
  return request.body;
}
