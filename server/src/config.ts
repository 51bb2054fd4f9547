import {z} from 'zod';

/** `z.coerce.number()` would read an empty value as 0. */
const wholeNumberSchema = z
  .string()
  .regex(/^\d+$/, 'must be a whole number')
  .transform(Number);

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to postgres://user:password@host:port/database',
  }),
  HOST: z.string().min(1).optional(),
  PORT: wholeNumberSchema.pipe(z.number().max(65_535)).default(4000),
  TRUSTED_PROXY_COUNT: wholeNumberSchema.default(0),
  LOG_LEVEL: z
    .enum(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'])
    .default('info'),
});

export interface Config {
  databaseUrl: string;
  /** Undefined means every network interface. */
  host: string | undefined;
  port: number;
  trustedProxyCount: number;
  logLevel: string;
}

/** Throws an error that names each invalid variable, without its value. */
export function loadConfig(environment = process.env): Config {
  const {data, error} = environmentSchema.safeParse(environment);
  if (error) {
    const messages = error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(`Invalid configuration. ${messages.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    logLevel: data.LOG_LEVEL,
  };
}
