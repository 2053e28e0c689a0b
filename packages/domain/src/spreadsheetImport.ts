export const MAX_IMPORT_MEGABYTES = 10;
/** Applies to the upload, and again to a workbook's XML after decompression. */
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;

/** The fields of each import, in the column order of its template file. */
export const IMPORT_FIELDS = {
  activities: [
    'title',
    'description',
    'location',
    'latitude',
    'longitude',
    'startDate',
    'plannedHours',
    'team',
    'template',
  ],
  users: ['name', 'email', 'role', 'language'],
} as const;

export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export function isRequiredImportField(field: ImportField): boolean {
  return field === 'title' || field === 'startDate' || field === 'name';
}
