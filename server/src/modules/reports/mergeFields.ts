import type { LocalizedText, TemplateField } from '@waypost/domain';

export interface TemplateVersionFields {
  version: number;
  fields: TemplateField[];
}

export interface MergedField extends TemplateField {
  /** The versions whose answers belong to this field. */
  versions: Set<number>;
}

/**
 * Lists every field that any version has, the latest version's first. The latest definition of a
 * field gives its label and aggregation. A key whose type changed counts as two fields.
 */
export function mergeFields(versions: TemplateVersionFields[]): MergedField[] {
  const mergedFields = new Map<string, MergedField>();
  for (const { version, fields } of versions.toSorted(
    (first, second) => second.version - first.version,
  )) {
    for (const field of fields) {
      const id = `${field.type}:${field.key}`;
      const merged = mergedFields.get(id) ?? { ...field, versions: new Set() };
      merged.versions.add(version);
      merged.options = [...new Set([...merged.options, ...field.options])];
      merged.optionLabels = { ...field.optionLabels, ...merged.optionLabels };
      mergedFields.set(id, merged);
    }
  }
  return [...mergedFields.values()];
}

export function getOptionLabel(
  { optionLabels = {} }: TemplateField,
  option: string,
): LocalizedText {
  return (Object.hasOwn(optionLabels, option) && optionLabels[option]) || {};
}
