import {z} from 'zod';

import {describeIssues} from 'relay/errors';
import {SECOND_MS} from 'utils/time';

const httpUrlSchema = z.url({protocol: /^https?$/, error: 'Expected an http:// or https:// URL'});
const headerValueSchema = z.string().regex(/^[ -~]+$/, 'Expected printable ASCII characters');

const addressListSchema = z
  .string()
  .transform(text => text.split(',').map(address => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected an IP address or a CIDR range')));

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL'}),
    PUSH_SERVER_URL: httpUrlSchema,
    PUSH_SERVER_TOKEN: headerValueSchema.optional(),
    APP_ID: headerValueSchema.default('app.fairvane'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    TRUSTED_PROXIES: addressListSchema.default(['127.0.0.1', '::1']),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(60),
    NWS_BASE_URL: httpUrlSchema.default('https://api.weather.gov'),
    NWS_CONTACT: headerValueSchema.optional(),
    POLL_INTERVAL_SECONDS: z.coerce.number().positive().max(600).default(30),
    STALL_TIMEOUT_SECONDS: z.coerce.number().positive().max(3600).default(60),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    pushServerUrl: variables.PUSH_SERVER_URL,
    pushServerToken: variables.PUSH_SERVER_TOKEN,
    appId: variables.APP_ID,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    nwsBaseUrl: variables.NWS_BASE_URL,
    nwsContact: variables.NWS_CONTACT,
    pollIntervalMs: variables.POLL_INTERVAL_SECONDS * SECOND_MS,
    stallTimeoutMs: variables.STALL_TIMEOUT_SECONDS * SECOND_MS,
  }));
export type RelaySettings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. The error names each invalid variable but no value, which can be a secret. */
export function parseSettings(environment: Record<string, string | undefined>): RelaySettings {
  const entries = Object.entries(environment).map(([name, value = '']) => [name, value.trim()]);
  const result = settingsSchema.safeParse(Object.fromEntries(entries.filter(([, value]) => value !== '')));
  if (!result.success) {
    throw new Error(`Invalid settings. ${describeIssues(result.error)}`);
  }
  return result.data;
}
