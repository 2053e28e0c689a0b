import {
  ACCESS_CODE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  normalizeDigits,
  USER_ROLES,
} from '@waypost/domain';
import { z } from 'zod';
import { emailSchema, idSchema, localeSchema } from '../../http/schemas';

const tokenSchema = z.string().min(1).max(200);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const signedInUserSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    displayName: z.string(),
    email: z.string(),
    role: z.enum(USER_ROLES),
    locale: localeSchema.nullable(),
    active: z.boolean(),
    organisation: z.object({
      name: z.string(),
      defaultLocale: localeSchema,
      timeZone: z.string(),
    }),
  })
  .meta({ id: 'SignedInUser' });

export const codeSignInSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .overwrite(normalizeDigits)
    .length(ACCESS_CODE_LENGTH)
    .regex(/^\d+$/, 'must contain digits only'),
});
export const qrSignInSchema = z.object({ qrToken: tokenSchema });
export const refreshSchema = z.object({ refreshToken: tokenSchema });
export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export const passwordSetupSchema = z.object({
  token: tokenSchema,
  password: newPasswordSchema,
});

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });
export const phoneSessionSchema = tokenPairSchema
  .extend({ user: signedInUserSchema })
  .meta({ id: 'PhoneSession' });
export const userResponseSchema = z.object({ user: signedInUserSchema });
