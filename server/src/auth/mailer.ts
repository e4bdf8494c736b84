import type { Config } from '../config.js';

export type Mailer = object;

export function createMailer(config: Config): Mailer {
  return { config };
}
