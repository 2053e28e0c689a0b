import { normalizeSearchText, parseNumber } from '@waypost/domain';
import type { z } from 'zod';
import { Problem, type ProblemCode } from './problems';
import { formatCell } from './reading/grid';
import type { ParseCell } from './rowReader';

/** French groups thousands with spaces, so `parseNumber` reads both a point and a comma as decimal. */
const UNGROUPED_LOCALE = 'fr';
/** One that groups with commas, and one that groups with points. */
const GROUPING_LOCALES = ['en', 'es'];
const SMALLEST_GROUPED_NUMBER = 1000;
const SCIENTIFIC_NOTATION = /^-?\d([.,]\d+)?e[+-]?\d+$/i;

function validateValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  fallbackCode: ProblemCode,
) {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  if (issue?.code === 'too_big') {
    return new Problem(
      issue.origin === 'string' ? 'too_long' : 'too_large',
      Number(issue.maximum),
    );
  }
  return issue?.code === 'too_small'
    ? new Problem('too_small', Number(issue.minimum))
    : new Problem(fallbackCode);
}

export function createTextParser<Value>(
  schema: z.ZodType<Value>,
  code: ProblemCode = 'invalid_text',
): ParseCell<Value> {
  return cell => validateValue(schema, formatCell(cell), code);
}

/** For titles and names, where a wrapped cell's line break or a no-break space stands for a space. */
export function createLineParser<Value>(
  schema: z.ZodType<Value>,
): ParseCell<Value> {
  return cell =>
    validateValue(
      schema,
      formatCell(cell).replace(/\s+/g, ' '),
      'invalid_text',
    );
}

/** `1,250` is ambiguous only where `schema` allows thousands, so never in a coordinate. */
export function createNumberParser(
  schema: z.ZodType<number>,
): ParseCell<number> {
  const allowsThousands = schema.safeParse(SMALLEST_GROUPED_NUMBER).success;
  return cell => {
    if (typeof cell !== 'string') {
      return validateValue(schema, cell, 'invalid_number');
    }
    if (SCIENTIFIC_NOTATION.test(cell)) {
      return validateValue(
        schema,
        Number(cell.replace(',', '.')),
        'invalid_number',
      );
    }
    const value = parseNumber(cell, UNGROUPED_LOCALE);
    const isAmbiguous =
      value !== null &&
      allowsThousands &&
      GROUPING_LOCALES.some(locale => parseNumber(cell, locale) === null);
    return isAmbiguous
      ? new Problem('ambiguous_number')
      : validateValue(schema, value, 'invalid_number');
  };
}

export function createTermParser<Value>(
  findValue: (text: string) => Value | undefined,
  code: ProblemCode,
): ParseCell<Value> {
  return cell => findValue(formatCell(cell)) ?? new Problem(code);
}

/** Ignores case and accents, unless only they tell two entities apart. */
export function createNameParser<Entity extends { name: string }>(
  entities: Entity[],
  code: ProblemCode,
): ParseCell<Entity> {
  const entitiesByName = new Map<string, Entity[]>();
  for (const entity of entities) {
    const key = normalizeSearchText(entity.name);
    entitiesByName.set(key, [...(entitiesByName.get(key) ?? []), entity]);
  }
  return cell => {
    const text = formatCell(cell);
    const matches = entitiesByName.get(normalizeSearchText(text)) ?? [];
    const [entity, otherEntity] =
      matches.length > 1
        ? matches.filter(({ name }) => name === text)
        : matches;
    return entity && !otherEntity
      ? entity
      : new Problem(matches.length > 0 ? 'ambiguous_name' : code);
  };
}

/** Two rows with equal keys describe the same entity. Case and spacing do not count; accents do. */
export function createIdentityKey(...texts: string[]): string {
  return texts
    .map(text => text.normalize().toLowerCase().replace(/\s+/g, ' '))
    .join('\n');
}
