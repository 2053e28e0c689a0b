import { isDeepStrictEqual } from 'node:util';

/** Forms submit every field, so the log lists only those whose value differs from `stored`. */
export function listChangedFields<Entity extends object>(
  stored: Entity,
  changes: Partial<Entity>,
): string[] {
  const fields = Object.keys(changes) as (keyof Entity & string)[];
  return fields.filter(
    field => !isDeepStrictEqual(stored[field], changes[field]),
  );
}
