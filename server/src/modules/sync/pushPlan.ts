import { isDeepStrictEqual } from 'node:util';
import {
  ERROR_STATUSES,
  getNextStatus,
  isActionAllowed,
  validateResult,
  type CalendarDate,
} from '@waypost/domain';
import {
  checkActivityItem,
  checkAttachment,
  getTemplateFields,
  type Violation,
} from './itemRules';
import type { MalformedItem } from './pushItems';
import type { AcceptedItem, Refusal } from './pushRepository';
import type { ItemStatus, PushItem, RejectionCounts } from './pushSchemas';
import type {
  PushActivity,
  PushState,
  StoredItem,
} from './pushStateRepository';

export const FIELD_ACTIONS = ['start', 'request_completion'] as const;

export interface PushPlan {
  itemStatuses: ItemStatus[];
  acceptedItems: AcceptedItem[];
  refusalsById: Map<string, Refusal & Violation>;
  activitiesByAction: Record<(typeof FIELD_ACTIONS)[number], PushActivity[]>;
}

interface Batch {
  userId: string;
  today: CalendarDate;
  rejectionCounts: RejectionCounts | undefined;
  state: PushState;
  plan: PushPlan;
}

/** Hidden and unknown answers are not stored. */
function removeHiddenAnswers(item: PushItem, state: PushState): PushItem {
  const fields = item.type === 'result' && getTemplateFields(item, state);
  return fields
    ? { ...item, values: validateResult(fields, item.values).values }
    : item;
}

/** The phone's clock and the difference between null and absent do not make two items differ. */
function getComparableFields(content: StoredItem['content']) {
  return Object.fromEntries(
    Object.entries(content).filter(
      ([field, value]) =>
        field !== 'id' && field !== 'createdAt' && value !== null,
    ),
  );
}

function createFailureStatus(
  id: string | null,
  { code, message }: Violation,
): ItemStatus {
  return { id, status: ERROR_STATUSES[code], code, message };
}

function refuseItem(
  { state, plan, rejectionCounts }: Batch,
  item: Pick<Refusal, 'id' | 'type'> & { activityId?: string | null },
  violation: Violation,
): ItemStatus {
  const { id, type } = item;
  const activityId = state.activitiesById[item.activityId ?? '']?.id ?? null;
  const rejectionCount = rejectionCounts?.[id] ?? 0;
  plan.refusalsById.set(id, {
    id,
    type,
    activityId,
    rejectionCount,
    ...violation,
  });
  return createFailureStatus(id, violation);
}

function advanceStatus(
  { plan }: Batch,
  activity: PushActivity,
  item: PushItem,
): void {
  const actions =
    item.type === 'completion_request' ? FIELD_ACTIONS : (['start'] as const);
  for (const action of actions) {
    if (isActionAllowed(activity.status, action)) {
      activity.status = getNextStatus(activity.status, action);
      plan.activitiesByAction[action].push(activity);
    }
  }
}

function acceptItem(
  batch: Batch,
  item: PushItem,
  activityId: string,
): ItemStatus {
  const { userId, state, plan } = batch;
  plan.acceptedItems.push({ ...item, activityId });
  plan.refusalsById.delete(item.id);
  state.storedItemsById[item.id] = { userId, activityId, content: item };
  if (item.type === 'time_entry') {
    state.minutesByDate[item.date] =
      (state.minutesByDate[item.date] ?? 0) + item.minutes;
  }
  const activity = state.activitiesById[activityId];
  if (activity && item.type !== 'attachment') {
    advanceStatus(batch, activity, item);
  }
  return { id: item.id, status: 201 };
}

function decideAttachment(
  batch: Batch,
  item: Extract<PushItem, { type: 'attachment' }>,
): ItemStatus {
  const recordId = item.updateId ?? item.resultId ?? '';
  const record = batch.state.storedItemsById[recordId];
  if (record?.userId !== batch.userId) {
    // The attachment shares its record's refusal, which Monitor lists once.
    return createFailureStatus(
      item.id,
      batch.plan.refusalsById.get(recordId) ?? {
        code: 'not_found',
        message: 'Record not found',
      },
    );
  }
  const { activityId } = record;
  const violation = checkAttachment(item, record);
  return violation
    ? refuseItem(batch, { ...item, activityId }, violation)
    : acceptItem(batch, item, activityId);
}

/**
 * The author of a refused record may correct or discard it, so a delayed copy of an earlier request
 * must not store it. Only a request that was made after the refusal arrived has a higher count.
 */
function checkEarlierRefusal(
  { state, rejectionCounts }: Batch,
  { id }: PushItem,
): Violation | null {
  const refusal = state.refusalsById[id];
  return refusal &&
    rejectionCounts &&
    (rejectionCounts[id] ?? 0) <= refusal.rejectionCount
    ? {
        code: refusal.code,
        message: `rejectionCounts: must exceed ${refusal.rejectionCount} for this refused record`,
      }
    : null;
}

function decideItem(batch: Batch, item: PushItem): ItemStatus {
  const storableItem = removeHiddenAnswers(item, batch.state);
  const stored = batch.state.storedItemsById[item.id];
  if (stored) {
    return stored.userId === batch.userId &&
      isDeepStrictEqual(
        getComparableFields(stored.content),
        getComparableFields(storableItem),
      )
      ? { id: item.id, status: 200 }
      : refuseItem(batch, item, {
          code: 'id_conflict',
          message: 'id: already stored with other content',
        });
  }
  if (item.type === 'attachment') {
    return decideAttachment(batch, item);
  }
  const violation =
    checkActivityItem(item, batch.state, batch.today) ??
    checkEarlierRefusal(batch, item);
  return violation
    ? refuseItem(batch, item, violation)
    : acceptItem(batch, storableItem, item.activityId);
}

function decideMalformedItem(
  batch: Batch,
  { id, identity, message }: MalformedItem,
): ItemStatus {
  const violation = { code: 'invalid_item', message } as const;
  return identity
    ? refuseItem(batch, identity, violation)
    : createFailureStatus(id, violation);
}

/** Decides each item in order, as if the items before it were already stored. Modifies `state`. */
export function planPush(
  items: (PushItem | MalformedItem)[],
  input: Omit<Batch, 'plan'>,
): PushPlan {
  const plan: PushPlan = {
    itemStatuses: [],
    acceptedItems: [],
    refusalsById: new Map(),
    activitiesByAction: { start: [], request_completion: [] },
  };
  const batch = { ...input, plan };
  plan.itemStatuses = items.map(item =>
    item.type === 'malformed'
      ? decideMalformedItem(batch, item)
      : decideItem(batch, item),
  );
  return plan;
}
