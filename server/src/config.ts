import { z } from 'zod';
import { resolveServerPath } from './paths';

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a postgres:// address',
  }),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  MEDIA_DIRECTORY: z.string().min(1).default('media'),
  BACKOFFICE_DIRECTORY: z
    .string()
    .min(1)
    .default(resolveServerPath('../backoffice/dist')),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type Config = ReturnType<typeof parseConfig>;

export function parseConfig(environment: NodeJS.ProcessEnv) {
  const { data: variables, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    publicUrl: new URL(
      variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`,
    ).origin,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    backofficeDirectory: variables.BACKOFFICE_DIRECTORY,
    logLevel: variables.LOG_LEVEL,
  };
}
