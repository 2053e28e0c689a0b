import {
  validateAttachmentSize,
  validateResult,
  validateTimeEntry,
  type CalendarDate,
  type ErrorCode,
} from '@waypost/domain';
import { idSchema } from '../../http/schemas';
import type { PushItem } from './pushSchemas';
import type {
  PushActivity,
  PushState,
  StoredItem,
} from './pushStateRepository';

type ItemOfType<Type> = Extract<PushItem, { type: Type }>;

export interface Violation {
  code: ErrorCode;
  message: string;
}

const TIME_ENTRY_MESSAGES = {
  invalid_minutes: 'minutes: must be an integer from 1 to 1440',
  date_in_future: 'date: must not be in the future',
  date_before_start: "date: must not precede the activity's start date",
  daily_limit_exceeded:
    "minutes: the user's total for the date would exceed 1440",
};

export function getTemplateFields(
  item: ItemOfType<'result'>,
  state: PushState,
) {
  return state.fieldsByVersion[`${item.templateId}/${item.templateVersion}`];
}

function checkTimeEntry(
  item: ItemOfType<'time_entry'>,
  activity: PushActivity,
  state: PushState,
  today: CalendarDate,
): Violation | null {
  const code = validateTimeEntry(item, {
    today,
    activityStartDate: activity.startDate,
    loggedMinutesOnDate: state.minutesByDate[item.date] ?? 0,
  });
  return code && { code, message: TIME_ENTRY_MESSAGES[code] };
}

function checkResult(
  item: ItemOfType<'result'>,
  activity: PushActivity,
  state: PushState,
): Violation | null {
  const fields = getTemplateFields(item, state);
  if (!fields) {
    return {
      code: 'invalid_result',
      message: 'templateVersion: no such version of templateId',
    };
  }
  if (!activity.templateIds.includes(item.templateId)) {
    return {
      code: 'not_assigned',
      message: 'templateId: not a template of the activity',
    };
  }
  const { values, errors } = validateResult(fields, item.values);
  const messages = [
    ...Object.entries(errors).map(([key, error]) => `values.${key}: ${error}`),
    ...fields
      .filter(
        ({ key, type }) =>
          type === 'photo' &&
          Object.hasOwn(values, key) &&
          !idSchema.safeParse(values[key]).success,
      )
      .map(({ key }) => `values.${key}: must be an attachment id`),
  ];
  return messages.length > 0
    ? { code: 'invalid_result', message: messages.join('; ') }
    : null;
}

export function checkActivityItem(
  item: Exclude<PushItem, { type: 'attachment' }>,
  state: PushState,
  today: CalendarDate,
): Violation | null {
  const activity = state.activitiesById[item.activityId];
  if (!activity) {
    return { code: 'not_found', message: 'Activity not found' };
  }
  if (!activity.isAssigned) {
    return {
      code: 'not_assigned',
      message: 'The activity is not assigned to a team of the user',
    };
  }
  if (activity.status === 'completed') {
    return { code: 'activity_closed', message: 'Activity closed' };
  }
  if (item.type === 'completion_request' && !activity.isLeader) {
    return {
      code: 'not_team_leader',
      message: 'Only the team leader can request completion',
    };
  }
  if (item.type === 'time_entry') {
    return checkTimeEntry(item, activity, state, today);
  }
  return item.type === 'result' ? checkResult(item, activity, state) : null;
}

/** The record decides: once it is stored, its attachments are accepted even after the activity closes. */
export function checkAttachment(
  item: ItemOfType<'attachment'>,
  { content }: StoredItem,
): Violation | null {
  const listedIds = Object.values(
    (item.updateId ? content.attachmentIds : content.values) ?? [],
  );
  if (!listedIds.some(id => String(id).toLowerCase() === item.id)) {
    return {
      code: 'invalid_item',
      message: 'id: the record does not list this attachment',
    };
  }
  const code = validateAttachmentSize(item);
  return (
    code && {
      code,
      message: `bytes: ${item.bytes} is outside the limits for ${item.mime}`,
    }
  );
}
