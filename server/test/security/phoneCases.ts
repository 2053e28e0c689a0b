import {
  createResultItem,
  createStatusItem,
  createTimeEntryItem,
  createUpdateItem,
  createUpdateWithFile,
} from '../support/syncItems';
import {
  ASSIGNED_WORKER,
  FILE_AUTHOR,
  FILE_VIEWER,
  OWN_SCOPE,
  PUBLIC,
} from './policies';
import { withoutInput } from './requestBuilders';
import { FILE_CONTENT } from './tenant';

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };

function definePushCase(createItems) {
  return [
    'POST /sync/push',
    ASSIGNED_WORKER,
    ({ activity }) => ({ body: { items: createItems(activity) } }),
  ];
}

export const PHONE_CASES = [
  definePushCase(activity => [createTimeEntryItem(activity, { minutes: 1 })]),
  definePushCase(activity => [createUpdateItem(activity, { lat: 1, lng: 1 })]),
  definePushCase(activity => [createResultItem(activity, { count: 1 })]),
  definePushCase(activity => [createStatusItem(activity, 'activity_start')]),
  definePushCase(activity => createUpdateWithFile(activity, FILE_CONTENT)),
  [
    'GET /sync/pull',
    OWN_SCOPE,
    () => ({ headers: { 'X-App-Version': '1.0.0' } }),
  ],

  [
    'POST /media',
    FILE_AUTHOR,
    ({ ids }) => ({
      form: { attachmentId: ids.pendingAttachment, file: FILE_CONTENT },
    }),
  ],
  ['OPTIONS /media/uploads', PUBLIC, withoutInput],
  [
    'POST /media/uploads',
    FILE_AUTHOR,
    ({ ids }) => ({
      uploadId: ids.pendingAttachment,
      headers: { ...TUS_HEADERS, 'Upload-Length': FILE_CONTENT.length },
    }),
  ],
  [
    'HEAD /media/uploads/{attachmentId}',
    FILE_AUTHOR,
    ({ ids }) => ({
      params: { attachmentId: ids.pendingAttachment },
      headers: TUS_HEADERS,
    }),
  ],
  [
    'PATCH /media/uploads/{attachmentId}',
    FILE_AUTHOR,
    ({ ids }) => ({
      params: { attachmentId: ids.pendingAttachment },
      headers: {
        ...TUS_HEADERS,
        'Content-Type': 'application/offset+octet-stream',
        'Upload-Offset': 0,
      },
      content: FILE_CONTENT.subarray(0, 1),
    }),
  ],
  [
    'GET /media/{attachmentId}',
    FILE_VIEWER,
    ({ ids }) => ({
      params: { attachmentId: ids.attachment },
      headers: { Range: 'bytes=0-1' },
    }),
  ],
];
