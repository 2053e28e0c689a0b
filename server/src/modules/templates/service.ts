import { normalizeSearchText } from '@waypost/domain';
import type { AppContext } from '../../context';
import { translateViolations } from '../../database/constraints';
import { ApiError, assertVersion, requireFound } from '../../errors';
import { listChangedFields } from '../audit/changedFields';
import { insertAuditLogs } from '../audit/repository';
import type { Actor } from '../auth/sessionService';
import { getAuditAction, resolveArchivedAt } from '../projects/archiving';
import { assertValidFields } from './fieldRules';
import {
  deleteTemplate,
  findTemplate,
  findTemplatePage,
  insertTemplate,
  lockTemplate,
  updateTemplate,
} from './repository';
import type { NewTemplate, TemplateChanges, TemplateQuery } from './schemas';
import {
  findTemplateVersion,
  findTemplateVersions,
  insertTemplateVersion,
} from './versionRepository';

const IN_USE_ERROR = new ApiError(
  'in_use',
  'Activities or results refer to the template; archive it instead',
);

const CONSTRAINT_ERRORS = {
  activities_template_fk: IN_USE_ERROR,
  former_activity_templates_template_fk: IN_USE_ERROR,
  results_template_version_fk: IN_USE_ERROR,
};

export function listTemplates(
  context: AppContext,
  actor: Actor,
  query: TemplateQuery,
) {
  return findTemplatePage(context.database, actor.orgId, query);
}

export async function getTemplate(
  context: AppContext,
  actor: Actor,
  id: string,
) {
  return requireFound(
    await findTemplate(context.database, actor.orgId, id),
    'Template',
  );
}

export async function listTemplateVersions(
  context: AppContext,
  actor: Actor,
  id: string,
  query: { page: number; pageSize: number },
) {
  // Versions are numbered from 1 without gaps, so the latest is also their count.
  const { version } = await getTemplate(context, actor, id);
  return {
    items: await findTemplateVersions(context.database, actor.orgId, id, query),
    totalCount: version,
  };
}

export async function getTemplateVersion(
  context: AppContext,
  actor: Actor,
  key: { id: string; version: number },
) {
  return requireFound(
    await findTemplateVersion(context.database, actor.orgId, key),
    'Template version',
  );
}

export function createTemplate(
  context: AppContext,
  actor: Actor,
  { name, ...content }: NewTemplate,
) {
  assertValidFields(content.fields);
  const { orgId } = actor;
  return context.database.transaction(async transaction => {
    const template = await insertTemplate(transaction, {
      orgId,
      name,
      searchText: normalizeSearchText(name),
    });
    await insertTemplateVersion(transaction, {
      ...content,
      declarationText: content.declarationText || null,
      orgId,
      templateId: template.id,
      version: template.version,
    });
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'create', entityType: 'template' },
      [template],
    );
    return requireFound(
      await findTemplate(transaction, orgId, template.id),
      'Template',
    );
  });
}

/** Every save adds a version. Archiving or restoring alone does not. */
export function editTemplate(
  context: AppContext,
  actor: Actor,
  id: string,
  { expectedVersion, archived, ...changes }: TemplateChanges,
) {
  assertValidFields(changes.fields ?? []);
  const { orgId } = actor;
  return context.database.transaction(async transaction => {
    const stored = requireFound(
      await lockTemplate(transaction, orgId, id),
      'Template',
    );
    assertVersion(stored, expectedVersion);
    const changedFields = listChangedFields(stored, changes);
    const { name, fields, declarationText, declarationTranslations } = {
      ...stored,
      ...changes,
    };
    const version = stored.version + (Object.keys(changes).length > 0 ? 1 : 0);
    if (version > stored.version) {
      await insertTemplateVersion(transaction, {
        orgId,
        templateId: id,
        version,
        fields,
        declarationText: declarationText || null,
        declarationTranslations,
      });
    }
    await updateTemplate(transaction, id, {
      name,
      version,
      searchText: normalizeSearchText(name),
      archivedAt: resolveArchivedAt(stored, archived, context.getNow()),
    });
    await insertAuditLogs(
      transaction,
      actor,
      {
        action: getAuditAction(archived),
        entityType: 'template',
        details: { changedFields },
      },
      [{ id, name }],
    );
    return requireFound(await findTemplate(transaction, orgId, id), 'Template');
  });
}

export function removeTemplate(context: AppContext, actor: Actor, id: string) {
  return context.database.transaction(async transaction => {
    const template = requireFound(
      await lockTemplate(transaction, actor.orgId, id),
      'Template',
    );
    await translateViolations(
      deleteTemplate(transaction, id),
      CONSTRAINT_ERRORS,
    );
    await insertAuditLogs(
      transaction,
      actor,
      { action: 'delete', entityType: 'template' },
      [template],
    );
  });
}
