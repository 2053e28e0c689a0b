export function listDistinct(values: (string | null | undefined)[]): string[] {
  return [...new Set(values)].filter(value => typeof value === 'string');
}
