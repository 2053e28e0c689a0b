import type { LocalizedText, TemplateField } from '@waypost/domain';
import type { Database } from '../database/connection';

export type Template = NonNullable<Awaited<ReturnType<typeof findTemplate>>>;

/** Without a `version`, finds the latest one. */
export async function findTemplate(
  database: Database,
  id: string,
  version?: number,
) {
  const versions = database
    .selectFrom('templates')
    .selectAll()
    .where('id', '=', id)
    .orderBy('version', 'desc')
    .limit(1);
  const row = await (
    version === undefined ? versions : versions.where('version', '=', version)
  ).executeTakeFirst();
  return (
    row && {
      id,
      version: row.version,
      name: row.name,
      declarationText: row.declarationText,
      declarationTranslations: JSON.parse(
        row.declarationTranslationsJson,
      ) as LocalizedText,
      fields: JSON.parse(row.fieldsJson) as TemplateField[],
    }
  );
}
