import path from 'node:path';

import { z } from 'zod';

import { StartError } from './start-error';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.union([z.ipv6(), z.hostname()]).default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => path.resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SECRET_KEY: z.string().min(32).optional(),
});
export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  throw new StartError(
    error.issues.map((issue) => `Bad setting ${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}
