import { z } from 'zod';
import { importResultSchema } from '../schemas';

export const XML_MIME = 'application/xml';

const noticeCodeSchema = z.enum([
  'invalid_identifier',
  'duplicate_identifier',
  'missing_title',
  'missing_start_date',
  'conflict',
  'unknown_parent',
  'title_shortened',
  'text_shortened',
  'invalid_end_date',
  'activity_end_date',
  'activity_codes',
  'invalid_position',
  'locations_as_activities',
  'extra_locations',
  'extra_countries',
  'extra_sectors',
]);

export const iatiReportSchema = importResultSchema
  .extend({
    /** `examples` holds the titles or identifiers of the first entries concerned. */
    notices: z.array(
      z.object({
        code: noticeCodeSchema,
        count: z.int(),
        examples: z.array(z.string()),
      }),
    ),
    ignoredElements: z.array(z.object({ name: z.string(), count: z.int() })),
  })
  .meta({ id: 'IatiReport' });

export const iatiSummarySchema = z.object({
  isOrganisationIdentified: z.boolean(),
  projectCount: z.int(),
  projectWithoutCountryCount: z.int(),
  activityCount: z.int(),
});

export type NoticeCode = z.output<typeof noticeCodeSchema>;
export type IatiReport = z.output<typeof iatiReportSchema>;
