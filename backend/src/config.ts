import { formatIssues } from '@konin-biyori/api-contract';
import * as z from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();

const configSchema = z
  .object({
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    TRUSTED_PROXIES: z.string().optional(),
    USER_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
    ADDRESS_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(60_000),
    ADDRESS_SIGN_INS_PER_MINUTE: positiveIntegerSchema.default(1200),
  })
  .transform((environment) => ({
    host: environment.HOST,
    port: environment.PORT,
    logLevel: environment.LOG_LEVEL,
    trustedProxies: environment.TRUSTED_PROXIES,
    userRequestsPerMinute: environment.USER_REQUESTS_PER_MINUTE,
    addressRequestsPerMinute: environment.ADDRESS_REQUESTS_PER_MINUTE,
    addressSignInsPerMinute: environment.ADDRESS_SIGN_INS_PER_MINUTE,
  }));
export type Config = z.infer<typeof configSchema>;

const databaseConfigSchema = z.object({
  DATABASE_URL: z
    .string('is required, as in postgres://user:password@localhost:5432/konin_biyori')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.Dict<string>,
): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) throw new Error(`Invalid configuration: ${formatIssues(result.error)}`);
  return result.data;
}

export function parseConfig(environment: NodeJS.Dict<string>): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.Dict<string>): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
