import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { AppContext } from '../../../context';
import { sendDownload } from '../../../documents/sendDownload';
import { ApiError } from '../../../errors';
import { XML_MIME } from './schemas';
import type { IatiExport } from './service';
import { writeDocument } from './writeDocument';

export const XML_MIMES = [XML_MIME, 'text/xml'];
export const XML_CONTENT = {
  [XML_MIME]: { schema: { type: 'string', format: 'binary' } },
} as const;

const MAX_IATI_FILE_BYTES = 10 * 1024 * 1024;

const parseRawBody = promisify(
  express.raw({ type: () => true, limit: MAX_IATI_FILE_BYTES }),
);

/** Returns bytes, because the XML declaration names the encoding. */
export async function readXmlBody(
  request: Request,
  response: Response,
): Promise<Buffer> {
  await parseRawBody(request, response);
  if (!request.body?.length) {
    throw new ApiError('file_empty', 'The request body is empty');
  }
  return request.body;
}

/** Sends nothing without projects, which leaves the route to answer 204: an empty `iati-activities` fails the schema. */
export async function sendIatiExport(
  context: AppContext,
  response: Response,
  { totalCount, cursor, ...content }: IatiExport,
) {
  response.set({
    'X-Total-Count': String(totalCount),
    'X-Cursor': cursor.toISOString(),
  });
  if (content.projects.length > 0) {
    await sendDownload(context, response, async () => ({
      fileName: 'iati-activities.xml',
      mime: `${XML_MIME}; charset=utf-8`,
      content: writeDocument(content, context.getNow()),
    }));
  }
}
