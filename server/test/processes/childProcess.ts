import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const MAX_OUTPUT_LENGTH = 100_000;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A check that throws counts as false. */
export async function waitUntil(
  description: string,
  check: () => Promise<unknown>,
  { timeoutMs = 60_000, intervalMs = 20 } = {},
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await check().catch(() => false))) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out waiting until ${description}`);
    await setTimeout(intervalMs);
  }
}

export interface ManagedProcess {
  child: ChildProcess;
  /** The end of its standard output and standard error. */
  getOutput(): string;
  /** Resolves with the exit code, or `null` after a fatal signal. */
  exit: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions = {},
): ManagedProcess {
  const child = spawn(command, commandArguments, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  let output = '';
  const appendOutput = (chunk: Buffer): void => {
    output = (output + chunk.toString()).slice(-MAX_OUTPUT_LENGTH);
  };
  child.stdout?.on('data', appendOutput);
  child.stderr?.on('data', appendOutput);
  const exit = once(child, 'close').then(([code]) => code as number | null);
  return {
    child,
    exit,
    getOutput: () => output,
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return exit;
    },
  };
}
