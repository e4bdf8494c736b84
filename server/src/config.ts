import { z } from 'zod';
import { billingConfigShape } from './billing/config.js';
import { mediaConfigShape } from './media/config.js';
import { pushConfigShape } from './notifications/config.js';
import { sharingConfigShape } from './sharing/config.js';

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SERVER_ROLE: z.enum(['api', 'worker', 'all']).default('all'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  RENDER_THREAD_COUNT: z.coerce.number().int().min(1).optional(),
  METRICS_TOKEN: z.string().min(16).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  ...mediaConfigShape,
  ...billingConfigShape,
  ...pushConfigShape,
  ...sharingConfigShape,
});

export type Config = z.infer<typeof configSchema>;

/** A start-up failure that the operator can fix. Its message names the environment variable. */
export class ConfigError extends Error {}

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigError(`Invalid configuration.\n${lines.join('\n')}`);
}
