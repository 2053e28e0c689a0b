/** The form in which each type of record is drafted and corrected. */
export const FORM_ROUTES = {
  time_entry: 'LogTime',
  update: 'NewUpdate',
  result: 'ResultForm',
  activity_start: null,
  completion_request: null,
} as const;
