import { v4 as createUuid } from 'uuid';
import type { Database } from '../database/connection';
import { findActivity } from '../repositories/activityRepository';
import {
  listRecordAttachments,
  type ImportedFile,
} from '../repositories/attachmentRepository';
import {
  findDraft,
  type Draft,
  type DraftType,
  type ResultContent,
  type UpdateContent,
} from '../repositories/draftRepository';
import { findOutboxRow } from '../repositories/queueRepository';
import { findResult } from '../repositories/resultRepository';
import { findTemplate } from '../repositories/templateRepository';
import { findUpdate } from '../repositories/updateRepository';
import type { ReportInput } from './saveReport';
import type { UserContext } from './userContext';

export type OpenedUpdate = Awaited<ReturnType<typeof openUpdateDraft>>;
export type OpenedResult = NonNullable<
  Awaited<ReturnType<typeof openResultDraft>>
>;

/** What both forms start from. A draft whose id is in the outbox corrects that record. */
async function findDraftSources<Content>(
  { database, user }: UserContext,
  type: DraftType,
  { activityId, draftId, correctedRecordId }: ReportInput,
) {
  const storedDraft = await findDraft<Content>(database, {
    id: correctedRecordId ?? draftId,
    activityId,
    type,
  });
  const id = storedDraft?.id ?? correctedRecordId ?? createUuid();
  const activity = await findActivity(database, user.id, activityId);
  return {
    storedDraft,
    newDraft: { id, activityId, type, updatedAt: null },
    isCorrection:
      id === correctedRecordId ||
      (await findOutboxRow(database, id)) !== undefined,
    latestTemplate: activity?.templateId
      ? await findTemplate(database, activity.templateId)
      : undefined,
  };
}

async function getRecordFiles(
  database: Database,
  recordId: string,
): Promise<Map<string, ImportedFile>> {
  const attachments = await listRecordAttachments(database, recordId);
  return new Map(
    attachments.flatMap(({ id, fileName, mime, bytes, sha256, localPath }) =>
      localPath === null
        ? []
        : [[id, { fileName, mime, bytes, sha256, localPath }]],
    ),
  );
}

/** Resolves to the stored draft, else a copy of the corrected record, else an empty draft. Writes nothing. */
export async function openUpdateDraft(
  context: UserContext,
  input: ReportInput,
) {
  const { database } = context;
  const { storedDraft, newDraft, isCorrection, latestTemplate } =
    await findDraftSources<UpdateContent>(context, 'update', input);
  const original = isCorrection
    ? await findUpdate(database, newDraft.id)
    : undefined;
  const draft: Draft<UpdateContent> = storedDraft ?? {
    ...newDraft,
    content: {
      body: original?.body ?? '',
      files: [...(await getRecordFiles(database, newDraft.id)).values()],
      isDeclarationAccepted: original?.declarationAccepted === 1,
    },
  };
  const { lat = null, lng = null } = original ?? {};
  return {
    draft,
    isCorrection,
    template: latestTemplate,
    originalPosition: lat === null || lng === null ? null : { lat, lng },
  };
}

async function findResultContent(
  database: Database,
  resultId: string,
): Promise<ResultContent | undefined> {
  const result = await findResult(database, resultId);
  if (!result) {
    return undefined;
  }
  const filesById = await getRecordFiles(database, resultId);
  const { templateId, templateVersion } = result;
  const content: ResultContent = {
    templateId,
    templateVersion,
    answers: {},
    photos: {},
  };
  for (const [key, value] of Object.entries(result.values)) {
    const photo = filesById.get(String(value));
    if (photo) {
      content.photos[key] = photo;
    } else {
      content.answers[key] = String(value);
    }
  }
  return content;
}

/** Like `openUpdateDraft`. A draft or correction keeps its template version. Null without a template. */
export async function openResultDraft(
  context: UserContext,
  input: ReportInput,
) {
  const { database } = context;
  const { storedDraft, newDraft, isCorrection, latestTemplate } =
    await findDraftSources<ResultContent>(context, 'result', input);
  const content =
    storedDraft?.content ?? (await findResultContent(database, newDraft.id));
  const template = content
    ? await findTemplate(database, content.templateId, content.templateVersion)
    : latestTemplate;
  if (!template) {
    return null;
  }
  const draft: Draft<ResultContent> = storedDraft ?? {
    ...newDraft,
    content: content ?? {
      templateId: template.id,
      templateVersion: template.version,
      answers: {},
      photos: {},
    },
  };
  return { draft, isCorrection, template };
}
