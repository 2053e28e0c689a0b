import { z } from 'zod';
import { apiKeyScope } from '../../database/schema';
import { idSchema, nameSchema, timestampSchema } from '../../http/schemas';

export const newApiKeySchema = z.object({
  name: nameSchema,
  scope: z.enum(apiKeyScope.enumValues),
});

export const apiKeySchema = newApiKeySchema
  .extend({
    id: idSchema,
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
    revokedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'ApiKey' });

export const issuedApiKeySchema = newApiKeySchema.extend({
  id: idSchema,
  apiKey: z.string(),
});

export type NewApiKey = z.output<typeof newApiKeySchema>;
