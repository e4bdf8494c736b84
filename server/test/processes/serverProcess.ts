import { fileURLToPath } from 'node:url';
import { findFreePort, startProcess, waitUntil, type ManagedProcess } from './childProcess.js';

const COMPILED_ENTRY_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

export type Environment = Record<string, string>;

export interface ServerProcess extends ManagedProcess {
  url: string;
  port: number;
}

interface LaunchOptions {
  nodeArguments?: string[];
  /** Where the log goes instead of `getOutput`. */
  logFileDescriptor?: number;
}

/** Starts the compiled production server without waiting for it. */
export async function launchServerProcess(
  environment: Environment,
  { nodeArguments = [COMPILED_ENTRY_PATH], logFileDescriptor }: LaunchOptions = {},
): Promise<ServerProcess> {
  const port = Number(environment.PORT ?? (await findFreePort()));
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = startProcess(process.execPath, nodeArguments, {
    env: {
      ...process.env,
      PUBLIC_URL: url,
      RATE_LIMIT_MULTIPLIER: '100000',
      PORT: String(port),
      ...environment,
    },
    stdio: ['ignore', logFileDescriptor ?? 'pipe', 'pipe'],
  });
  return { ...serverProcess, url, port };
}

export async function waitUntilHealthy(server: ServerProcess): Promise<void> {
  await waitUntil(
    'the server is healthy',
    async () => (await fetch(`${server.url}/health`)).ok,
  ).catch(async (cause: unknown) => {
    await server.stop();
    throw new Error(`The server did not become healthy:\n${server.getOutput()}`, { cause });
  });
}

export async function startServerProcess(
  environment: Environment,
  options?: LaunchOptions,
): Promise<ServerProcess> {
  const server = await launchServerProcess(environment, options);
  await waitUntilHealthy(server);
  return server;
}
