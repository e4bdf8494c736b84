import { ConfigError } from './config.js';
import type { RunningServer } from './server.js';

/** Prints a `ConfigError` without its stack, since the message is all that an operator needs. */
export function exitOnConfigError(error: unknown): never {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}

export function stopOnSignal(server: Pick<RunningServer, 'stop'>): void {
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => void server.stop().then(() => process.exit(0)));
  }
}
