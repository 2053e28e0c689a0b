import { addDays, type CalendarDate } from '@waypost/domain';
import sharp from 'sharp';
import type { components } from '../../src/api/schema';
import { calculateSha256 } from '../services/sha256';
import { drawScene } from './drawScene';
import type { SeededTeam } from './seedPlan';
import { DEMO_DECLARATION, DEMO_TEMPLATES } from './templates';

type PushItem = components['schemas']['PushItem'];
type SeededActivity = SeededTeam['activities'][number];

export interface FieldRecord {
  userId: string;
  item: PushItem;
  file?: Blob;
}

const MAX_WORK_DAY_COUNT = 4;
const MAX_ENTRY_MINUTES = 300;
const SUNDAY = 0;

function createItemFields(date: CalendarDate, hour: number) {
  const createdAtMs = Math.min(Date.now(), Date.parse(date) + hour * 3_600_000);
  return {
    id: crypto.randomUUID(),
    createdAt: new Date(createdAtMs).toISOString(),
  };
}

function listWorkDays(
  { startDate }: SeededActivity,
  today: CalendarDate,
): CalendarDate[] {
  return Array.from({ length: MAX_WORK_DAY_COUNT + 1 }, (_, index) =>
    addDays(startDate, index),
  )
    .filter(date => date <= today && new Date(date).getUTCDay() !== SUNDAY)
    .slice(0, MAX_WORK_DAY_COUNT);
}

/** Finished work lands near its planned hours, and work in progress near half of them. */
function createTimeEntries(
  { members, definition }: SeededTeam,
  activity: SeededActivity,
  taskIndex: number,
  workDays: CalendarDate[],
): FieldRecord[] {
  const plannedShare =
    activity.targetStatus === 'in_progress'
      ? 0.5
      : 0.85 + (taskIndex % 3) * 0.1;
  const evenMinutes =
    ((activity.plannedHours ?? 8) * 60 * plannedShare) /
    (workDays.length * members.length);
  return workDays.flatMap((date, dayIndex) =>
    members.map(({ id: userId }, memberIndex) => {
      const quarterCount =
        Math.round(Math.min(evenMinutes, MAX_ENTRY_MINUTES) / 15) +
        ((dayIndex + memberIndex) % 3) -
        1;
      const note =
        definition.notes[(dayIndex + memberIndex) % definition.notes.length];
      const item = {
        ...createItemFields(date, 10 + memberIndex * 0.7),
        activityId: activity.id,
        date,
        minutes: Math.max(1, quarterCount) * 15,
        note,
      };
      return { userId, item: { ...item, type: 'time_entry' } };
    }),
  );
}

async function createUpdate(
  { members, definition }: SeededTeam,
  activity: SeededActivity,
  taskIndex: number,
  date: CalendarDate,
): Promise<FieldRecord[]> {
  const userId = members[taskIndex % members.length]!.id;
  const update = createItemFields(date, 13.2);
  const photos = await Promise.all(
    [0, 3].map(async (sceneOffset): Promise<FieldRecord> => {
      const jpeg = await sharp(
        Buffer.from(
          drawScene(definition.sceneIndex + sceneOffset + taskIndex * 3),
        ),
      )
        .jpeg()
        .toBuffer();
      const file = new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' });
      const metadata = {
        fileName: 'site.jpg',
        mime: file.type,
        bytes: file.size,
        sha256: await calculateSha256(file),
      };
      return {
        userId,
        file,
        item: {
          ...createItemFields(date, 13.2),
          ...metadata,
          type: 'attachment',
          updateId: update.id,
        },
      };
    }),
  );
  const item: PushItem = {
    ...update,
    type: 'update',
    activityId: activity.id,
    body: definition.updates[taskIndex % definition.updates.length]!,
    attachmentIds: photos.map(photo => photo.item.id),
    declarationAccepted: true,
    declarationText: DEMO_DECLARATION.en,
    lat: activity.lat! + 0.0002,
    lng: activity.lng! + 0.0001,
  };
  return [{ userId, item }, ...photos];
}

function createClosingRecords(
  { members, definition }: SeededTeam,
  activity: SeededActivity,
  taskIndex: number,
  date: CalendarDate,
): FieldRecord[] {
  const values = DEMO_TEMPLATES[definition.template].createValues(taskIndex);
  const items: PushItem[] = [
    {
      ...createItemFields(date, 13.6),
      type: 'result',
      activityId: activity.id,
      templateId: activity.templateId!,
      templateVersion: 1,
      values,
    },
    {
      ...createItemFields(date, 14),
      type: 'completion_request',
      activityId: activity.id,
      note: 'All done and checked with the community.',
    },
  ];
  return items.map(item => ({ userId: members[0]!.id, item }));
}

/** What the team's phones would have recorded up to `today`. */
export async function createFieldRecords(
  team: SeededTeam,
  today: CalendarDate,
): Promise<FieldRecord[]> {
  const records: FieldRecord[] = [];
  for (const [taskIndex, activity] of team.activities.entries()) {
    const workDays = listWorkDays(activity, today);
    const lastDay = workDays.at(-1);
    if (!lastDay || activity.targetStatus === 'released') {
      continue;
    }
    records.push(
      ...createTimeEntries(team, activity, taskIndex, workDays),
      ...(await createUpdate(team, activity, taskIndex, lastDay)),
    );
    if (activity.targetStatus !== 'in_progress') {
      records.push(...createClosingRecords(team, activity, taskIndex, lastDay));
    }
  }
  return records;
}
