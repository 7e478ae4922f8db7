import { availableParallelism } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { StartError } from './start-error';

const whole = (min: number, max: number = Number.MAX_SAFE_INTEGER): z.ZodType<number, string> =>
  z.string().regex(/^\d+$/, 'must be a whole number').transform(Number).pipe(z.int().min(min).max(max));

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, hostname: /./, error: `must be an address such as ${example}` });

const holding = (schema: z.ZodString | z.ZodURL, ...marks: string[]): z.ZodType<string> =>
  schema.refine((text) => marks.every((mark) => text.includes(mark)), `must hold ${marks.join(' and ')}`);

const listOf = (item: z.ZodType<string, string>): z.ZodType<string[]> =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item));

const settingsSchema = z.object({
  PORT: whole(0, 65_535).default(3000),
  HOST: z.union([z.ipv6(), z.hostname()], 'must be an IP address or a host name').default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://ops.example.com').optional(),
  TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges'),
  ).optional(),
  WORKERS: z
    .union(
      [z.literal('auto').transform(() => availableParallelism()), whole(1, 256)],
      'must be a count, or auto',
    )
    .default(1),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('warn'),

  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => path.resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_CONNECTIONS: whole(1, 1000).default(10),
  SECRET_KEY: z.string().min(32).optional(),

  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: holding(z.string(), '@').optional(),
  SMS_URL: holding(
    address(/^https?$/, 'http://gateway/send?to={to}&text={text}'),
    '{to}',
    '{text}',
  ).optional(),
  SMS_CODE_TEMPLATE: holding(z.string(), '{code}').default('{code} is your Factory Ops sign-in code.'),
  SMS_INVITE_TEMPLATE: z.string().optional(),
  SMS_PREFIXES: listOf(z.string().regex(/^\+\d+$/, 'must list prefixes such as +91')).default(['+91']),
  SMS_DAILY_CAP: whole(1).default(500),

  S3_URL: address(/^https?$/, 'https://s3.example.com').optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),

  STORAGE_QUOTA_MB: whole(1).default(20_480),
  REQUESTS_PER_MINUTE: whole(1).default(6000),
  /** From one address: room for 100 people behind one router, each with a few tries. */
  SIGN_INS_PER_HOUR: whole(1).default(500),
});
export type Settings = z.output<typeof settingsSchema>;

const NEEDED_WITH: Partial<Record<keyof Settings, (keyof Settings)[]>> = {
  S3_URL: ['S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'],
  S3_BUCKET: ['S3_URL'],
  MAIL_FROM: ['SMTP_URL'],
};

function* conflictsIn(settings: Settings): Generator<[name: string, reason: string]> {
  for (const [given, needed] of Object.entries(NEEDED_WITH)) {
    if (!settings[given as keyof Settings]) continue;
    for (const name of needed) if (!settings[name]) yield [name, `is needed with ${given}`];
  }
  if (settings.WORKERS > 1 && !settings.DATABASE_URL) {
    yield ['WORKERS', 'needs DATABASE_URL, since one process holds the embedded database'];
  }
  if (settings.DATABASE_URL && settings.S3_URL && !settings.SECRET_KEY) {
    yield ['SECRET_KEY', 'is needed with DATABASE_URL and S3_URL, so that every server has the same one'];
  }
}

export function badSetting(name: string, reason: string): StartError {
  return new StartError(`Bad setting ${name}: ${reason}`);
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data, error } = settingsSchema.safeParse(given);
  const faults = data
    ? [...conflictsIn(data)]
    : error.issues.map((issue) => [String(issue.path[0]), issue.message] as const);
  if (data && faults.length === 0) return data;
  throw new StartError(faults.map(([name, reason]) => badSetting(name, reason).message).join('\n'));
}
