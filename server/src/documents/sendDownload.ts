import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import type { AppContext } from '../context';

/** A client that stops reading would otherwise keep its slot in the queue for ever. */
const IDLE_TIMEOUT_MS = 150_000;

export interface Download {
  fileName: string;
  mime: string;
  content: Buffer | AsyncIterable<string>;
}

/** Describes a route's file response for OpenAPI. */
export function describeDownload(...mimes: string[]) {
  const schema = { type: 'string', format: 'binary' } as const;
  return {
    responses: {
      200: {
        description: 'The file',
        content: Object.fromEntries(mimes.map(mime => [mime, { schema }])),
      },
    },
  };
}

/** Waits for a slot in the export queue, then creates and sends the file. `signal` aborts when the client leaves. */
export function sendDownload(
  { exportQueue }: AppContext,
  response: Response,
  createDownload: (signal: AbortSignal) => Promise<Download>,
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  response.once('close', () => controller.abort());

  return exportQueue(async () => {
    try {
      signal.throwIfAborted();
      response.setTimeout(IDLE_TIMEOUT_MS);
      const { fileName, mime, content } = await createDownload(signal);
      response.attachment(fileName).type(mime);
      if (Buffer.isBuffer(content)) {
        response.send(content);
      } else {
        await pipeline(content, response);
      }
    } catch (error) {
      const isCausedByClient =
        error instanceof Error && error.name === 'AbortError';
      if (!isCausedByClient) {
        throw error;
      }
    }
  });
}
