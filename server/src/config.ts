import { z } from 'zod';
import { resolveServerPath } from './paths';

const portSchema = z.coerce.number().int().min(0).max(65535);
const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// address',
});

/** `true` is not offered: trusting every hop would let a client choose its own address. */
const trustProxySchema = z.union(
  [
    z.string().regex(/^\d$/).transform(Number),
    z
      .string()
      .transform(list => list.split(',').map(entry => entry.trim()))
      .pipe(
        z.array(
          z.union([
            z.ipv4(),
            z.ipv6(),
            z.cidrv4(),
            z.cidrv6(),
            z.enum(['loopback', 'uniquelocal']),
          ]),
        ),
      ),
  ],
  { error: 'must be the number of proxies, or a list of their addresses' },
);

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be a postgres:// address',
    }),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(500).default(10),
    HOST: z.string().optional(),
    PORT: portSchema.default(4000),
    PUBLIC_URL: httpUrlSchema.optional(),
    TRUST_PROXY: trustProxySchema.default(0),
    SIGN_IN_FAILURE_LIMIT: z.coerce.number().int().min(1).default(100),
    REQUESTS_PER_MINUTE: z.coerce
      .number()
      .int()
      .min(1)
      .max(1e9)
      .default(12_000),
    MEDIA_DIRECTORY: z.string().default('media'),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    TILE_URL: z
      .string()
      .regex(
        /^https?:\/\/(\{s\}\.)?[\w.-]+(:\d+)?\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/,
        'must be an address with {z}, {x} and {y}',
      )
      .optional(),
    BACKOFFICE_DIRECTORY: z
      .string()
      .default(resolveServerPath('../backoffice/dist')),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .superRefine((variables, context) => {
    const names = [
      'S3_BUCKET',
      'S3_ACCESS_KEY_ID',
      'S3_SECRET_ACCESS_KEY',
    ] as const;
    if (variables.S3_ENDPOINT || names.some(name => variables[name])) {
      for (const name of names.filter(
        requiredName => !variables[requiredName],
      )) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'is required when another S3_ variable is set',
        });
      }
    }
  });

export type Config = ReturnType<typeof parseConfig>;
export type S3Config = NonNullable<Config['s3']>;

function getS3Config(variables: z.output<typeof environmentSchema>) {
  const {
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = variables;
  return bucket && accessKeyId && secretAccessKey
    ? {
        bucket,
        endpoint: variables.S3_ENDPOINT,
        region: variables.S3_REGION,
        credentials: { accessKeyId, secretAccessKey },
      }
    : null;
}

/** An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv) {
  const { data: variables, error } = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (error) {
    const lines = error.issues.map(
      ({ path, message }) => `  ${String(path[0])}: ${message}`,
    );
    throw new Error(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: new URL(
      variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`,
    ).origin,
    trustProxy: variables.TRUST_PROXY,
    signInFailureLimit: variables.SIGN_IN_FAILURE_LIMIT,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    s3: getS3Config(variables),
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    tileUrl: variables.TILE_URL ?? null,
    backofficeDirectory: variables.BACKOFFICE_DIRECTORY,
    logLevel: variables.LOG_LEVEL,
  };
}
