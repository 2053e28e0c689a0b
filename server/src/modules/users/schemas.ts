import { USER_ROLES } from '@waypost/domain';
import { z } from 'zod';
import {
  emailSchema,
  expectedVersionSchema,
  idSchema,
  localeSchema,
  nameSchema,
  searchQuerySchema,
  timestampSchema,
} from '../../http/schemas';

const roleSchema = z.enum(USER_ROLES);

const userFieldsSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  role: roleSchema,
  locale: localeSchema.nullable(),
  active: z.boolean(),
});

export const userSchema = userFieldsSchema
  .extend({
    id: idSchema,
    orgId: idSchema,
    version: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const userSummarySchema = userSchema
  .extend({
    teamNames: z.array(z.string()),
    phoneCount: z.int(),
    lastSyncAt: timestampSchema.nullable(),
    unsentCount: z.int(),
  })
  .meta({ id: 'UserSummary' });

export const newUserSchema = userFieldsSchema.partial().extend({
  displayName: nameSchema,
  email: emailSchema.nullish().meta({
    description:
      'Without one, the server generates an address that ends in `.invalid`.',
  }),
  role: roleSchema.default('worker'),
});

export const userChangesSchema = userFieldsSchema
  .partial()
  .extend({ expectedVersion: expectedVersionSchema });

export const userQuerySchema = searchQuerySchema.extend({
  role: roleSchema.optional(),
  active: z.stringbool().optional(),
  teamId: idSchema.optional(),
});

export const accessCodeSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    email: z.string(),
    serverUrl: z.string(),
    code: z.string(),
    qrToken: z.string(),
    qrPayload: z.string(),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'AccessCode' });

export const passwordLinkSchema = z
  .object({ url: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'PasswordLink' });

export const phoneSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    appVersion: z.string().nullable(),
    signedInAt: timestampSchema,
    lastSyncAt: timestampSchema.nullable(),
    unsentCount: z.int(),
  })
  .meta({ id: 'UserPhone' });

export const phoneParamsSchema = z.object({ id: idSchema, phoneId: idSchema });

export type NewUser = z.output<typeof newUserSchema>;
export type UserChanges = z.output<typeof userChangesSchema>;
export type UserQuery = z.output<typeof userQuerySchema>;
