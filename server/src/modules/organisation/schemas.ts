import {
  IATI_IDENTIFIER_PATTERN,
  IATI_ORGANISATION_TYPES,
  MAX_IATI_IDENTIFIER_LENGTH,
  MAX_PASSWORD_LENGTH,
} from '@waypost/domain';
import { z } from 'zod';
import {
  createTextSchema,
  expectedVersionSchema,
  idSchema,
  localeSchema,
  nameSchema,
  timestampSchema,
} from '../../http/schemas';
import { newPasswordSchema } from '../auth/schemas';

const organisationFieldsSchema = z.object({
  name: nameSchema,
  defaultLocale: localeSchema,
  timeZone: nameSchema,
  iatiIdentifier: createTextSchema(MAX_IATI_IDENTIFIER_LENGTH)
    .regex(IATI_IDENTIFIER_PATTERN, 'must not contain whitespace, /, &, | or ?')
    .nullable(),
  iatiOrganisationType: z.enum(IATI_ORGANISATION_TYPES).nullable(),
});

export const organisationSchema = organisationFieldsSchema
  .extend({ id: idSchema, version: z.int(), updatedAt: timestampSchema })
  .meta({ id: 'Organisation' });

export const organisationChangesSchema = organisationFieldsSchema
  .partial()
  .extend({ expectedVersion: expectedVersionSchema });

export const timeZonesSchema = z.object({ timeZones: z.array(z.string()) });

export const accountChangesSchema = z.object({
  locale: localeSchema.nullable(),
});

export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  newPassword: newPasswordSchema,
});

export type OrganisationChanges = z.output<typeof organisationChangesSchema>;
export type AccountChanges = z.output<typeof accountChangesSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
