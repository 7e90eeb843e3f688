import { isIP, isIPv4 } from 'node:net';
import * as v from 'valibot';

/** A mistake that the operator can fix. Entry points print its message without a stack trace. */
export class SettingsError extends Error {}

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const NAMED_IP_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function isSecureUrl(text: string): boolean {
  const url = URL.parse(text);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && LOOPBACK_HOSTNAME.test(url.hostname));
}

/** A named range, an IP address, or an IP address with a prefix length or a netmask. Fastify rejects the length 0. */
function isIpRange(range: string): boolean {
  if (NAMED_IP_RANGES.includes(range)) return true;
  const [address = '', mask] = range.split('/');
  if (isIP(address) === 0) return false;
  if (mask === undefined || isIPv4(mask)) return true;
  return Number(mask) >= 1 && Number(mask) <= (isIPv4(address) ? 32 : 128);
}

function isIpRangeList(text: string): boolean {
  return text === '' || text.split(',').every((range) => isIpRange(range.trim()));
}

const SecureUrlSchema = v.pipe(v.string(), v.check(isSecureUrl, 'must be an https URL or a loopback URL'));
const IpRangeListSchema = v.pipe(
  v.string(),
  v.check(isIpRangeList, 'must be IP addresses or ranges other than /0, separated by commas'),
);

const SettingsSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://')),
    PORT: v.optional(v.pipe(v.string(), v.digits('must be a number'), v.transform(Number), v.maxValue(65_535)), '3000'),
    HOST: v.optional(v.string(), 'localhost'),
    /** The proxies whose X-Forwarded-For header is trusted. An empty value trusts none. */
    TRUSTED_PROXIES: v.optional(IpRangeListSchema, 'loopback'),
    PUBLIC_URL: SecureUrlSchema,
    SECRET_KEY: v.pipe(v.string(), v.minLength(32, 'must have at least 32 characters')),
    MEDIA_DIRECTORY: v.pipe(v.string(), v.nonEmpty('must not be empty')),
    SMTP_URL: v.pipe(v.string(), v.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an email address')),
    MAP_STYLE_URL: v.nullish(SecureUrlSchema, null),
    EXPO_ACCESS_TOKEN: v.optional(v.string()),
    APP_IDENTIFIER: v.optional(v.string()),
    APPLE_TEAM_ID: v.optional(v.string()),
    ANDROID_CERTIFICATE_SHA256: v.optional(v.string()),
  },
  'is not set',
);
export type Settings = v.InferOutput<typeof SettingsSchema>;

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = v.safeParse(SettingsSchema, environment);
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new SettingsError(`Invalid settings in the environment or in .env: ${problems.join('; ')}.`);
}
