import { createInputError } from '../../http/parseInput';
import { idSchema } from '../../http/schemas';
import { listDistinct } from './listDistinct';
import type { Refusal } from './pushRepository';
import {
  itemIdentitySchema,
  pushItemSchema,
  type PushItem,
} from './pushSchemas';
import type { PushKeys } from './pushStateRepository';

export interface MalformedItem {
  type: 'malformed';
  id: string | null;
  message: string;
  /** Present when the item has a valid id and type, so that its refusal can be recorded. */
  identity?: Omit<Refusal, 'code' | 'rejectionCount'>;
}

export function parseItem(input: unknown): PushItem | MalformedItem {
  const { data: item, error } = pushItemSchema.safeParse(input);
  if (!error) {
    return item;
  }
  const { id, type, activityId } = itemIdentitySchema.parse(input);
  const validId = idSchema.safeParse(id).data;
  return {
    type: 'malformed',
    id,
    message: createInputError(error).message,
    identity: validId && type ? { id: validId, type, activityId } : undefined,
  };
}

export function listPushKeys(items: (PushItem | MalformedItem)[]): PushKeys {
  const validItems = items.filter(item => item.type !== 'malformed');
  const attachments = validItems.filter(item => item.type === 'attachment');
  return {
    itemIds: listDistinct([
      ...validItems.map(({ id }) => id),
      ...attachments.map(({ updateId, resultId }) => updateId ?? resultId),
    ]),
    activityIds: listDistinct(
      items
        .filter(item => item.type !== 'attachment')
        .map(item =>
          item.type === 'malformed'
            ? item.identity?.activityId
            : item.activityId,
        ),
    ),
    dates: listDistinct(
      validItems
        .filter(item => item.type === 'time_entry')
        .map(({ date }) => date),
    ),
    templateVersions: validItems
      .filter(item => item.type === 'result')
      .map(item => ({ id: item.templateId, version: item.templateVersion })),
  };
}
