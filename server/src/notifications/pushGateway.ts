import type { Config } from '../config.js';

export type PushGateway = object;

export function createPushGateway(config: Config): PushGateway {
  return { config };
}
