import * as z from 'zod';

const whole = (fallback, min, max) => z.coerce.number().int().min(min).max(max).default(fallback);

const listOf = (item) =>
  z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item))
    .default([]);

const SECRET_RULE = 'must be at least 32 random characters';

const environment = z.object({
  DATABASE_URL: z
    .string('is missing')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string('is missing').includes('@', 'must be the address that mail comes from'),
  SECRET: z.string(SECRET_RULE).min(32, SECRET_RULE),
  HOST: z.string().default('0.0.0.0'),
  PORT: whole(4000, 0, 65535),
  ALLOWED_ORIGINS: listOf(z.url('must be web addresses, separated by commas')),
  // Only single sign-on needs it, to tell a provider where to send people back to.
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be this server's address, as people reach it" })
    .optional(),
  // Identity providers that may be on a private network, or use plain HTTP.
  SSO_PRIVATE_HOSTS: listOf(z.hostname('must be host names, separated by commas').toLowerCase()),
  TRUSTED_PROXIES: whole(0, 0, 10),
  PROCESSES: whole(1, 1, 64),
  DATABASE_POOL_SIZE: whole(10, 2, 500),
  // Ten calls each for 2,000 people behind one office router.
  SIGN_IN_CALLS_PER_HOUR: whole(20_000, 1, 1e7),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** A failure to start whose message tells the operator what to do. */
export class StartError extends Error {}

export function readSettings(variables) {
  const set = Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ''));
  const { data, error } = environment.safeParse(set);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `  ${path[0]}: ${message}`);
    throw new StartError(['Check these settings:', ...problems].join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    processes: data.PROCESSES,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    secret: data.SECRET,
    host: data.HOST,
    port: data.PORT,
    allowedOrigins: data.ALLOWED_ORIGINS.map((address) => new URL(address).origin),
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).href.replace(/\/$/, ''),
    ssoPrivateHosts: data.SSO_PRIVATE_HOSTS,
    trustedProxies: data.TRUSTED_PROXIES,
    signInCallsPerHour: data.SIGN_IN_CALLS_PER_HOUR,
    logLevel: data.LOG_LEVEL,
  };
}
