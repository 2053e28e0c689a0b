import { TUS_RESUMABLE } from '@tus/server';
import { MAX_VIDEO_BYTES } from '@waypost/domain';
import { defineRoute } from '../../http/defineRoute';
import { sendFile, sendThumbnail } from './download';
import { receiveMultipartFile } from './multipartUpload';
import {
  handleUploadRequest,
  parseUploadMetadata,
  UPLOADS_PATH,
} from './resumableUpload';
import {
  attachmentIdSchema,
  binarySchema,
  mediaQuerySchema,
  storedFileSchema,
} from './schemas';
import { getOwnAttachment, getVisibleAttachment } from './service';

const UPLOAD_RESPONSE = {
  description:
    '`Upload-Offset` counts the received bytes. `X-Remote-Key` is present once the file is verified and stored.',
};

function defineUploadRoute(
  method: 'head' | 'patch',
  summary: string,
  status: 200 | 204,
) {
  return defineRoute(
    {
      method,
      path: `${UPLOADS_PATH}/{attachmentId}`,
      summary,
      access: 'phone',
      params: attachmentIdSchema,
      openApi: { responses: { [status]: UPLOAD_RESPONSE } },
    },
    async ({ context, actor, params, request, response }) =>
      handleUploadRequest(
        context,
        await getOwnAttachment(context, actor, params.attachmentId),
        request,
        response,
      ),
  );
}

export const mediaRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/media',
      summary: 'Store the file of a pushed attachment',
      access: 'phone',
      response: storedFileSchema,
      status: 201,
      openApi: {
        requestBody: {
          required: true,
          content: {
            'multipart/form-data': {
              schema: attachmentIdSchema.extend({ file: binarySchema }),
            },
          },
        },
      },
    },
    async ({ context, actor, request, response }) => ({
      remoteKey: await receiveMultipartFile(context, actor, request, response),
    }),
  ),
  defineRoute(
    {
      method: 'options',
      path: UPLOADS_PATH,
      summary: 'Describe the tus server',
      access: 'public',
    },
    async ({ response }) => {
      response.set({
        'Tus-Resumable': TUS_RESUMABLE,
        'Tus-Version': TUS_RESUMABLE,
        'Tus-Extension': 'creation,creation-with-upload',
        'Tus-Max-Size': MAX_VIDEO_BYTES,
      });
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: UPLOADS_PATH,
      summary: 'Start a tus 1.0 upload for the attachmentId in Upload-Metadata',
      access: 'phone',
      openApi: { responses: { 201: UPLOAD_RESPONSE } },
    },
    async ({ context, actor, request, response }) => {
      const { attachmentId } = parseUploadMetadata(request);
      await handleUploadRequest(
        context,
        await getOwnAttachment(context, actor, attachmentId),
        request,
        response,
      );
    },
  ),
  defineUploadRoute('head', 'Get the offset of a tus upload', 200),
  defineUploadRoute('patch', 'Append to a tus upload', 204),
  defineRoute(
    {
      method: 'get',
      path: '/media/{attachmentId}',
      summary: "Get an attachment's file or its thumbnail",
      access: 'signedIn',
      params: attachmentIdSchema,
      query: mediaQuerySchema,
      openApi: {
        responses: {
          200: {
            description: 'The file',
            content: { '*/*': { schema: binarySchema } },
          },
          206: { description: 'The bytes that the Range header asks for' },
          416: { description: 'The range lies outside the file' },
        },
      },
    },
    async ({ context, actor, params, query, request, response }) => {
      const attachment = await getVisibleAttachment(
        context,
        actor,
        params.attachmentId,
      );
      await (query.size ? sendThumbnail : sendFile)(
        context,
        attachment,
        request,
        response,
      );
    },
  ),
];
