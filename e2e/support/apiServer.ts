import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';

export interface RunningServer {
  url: string;
  stopServer(): Promise<void>;
}

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.pathname = `balladry_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

/** Runs in the server's package, which has the PostgreSQL client. */
function dropDatabase(databaseUrl: string): void {
  const script = `import { dropDatabase } from './dev/databaseAdministration.ts';
    await dropDatabase(process.argv[1]);`;
  execFileSync(
    process.execPath,
    ['--import', './register-tsx.js', '--input-type=module', '--eval', script, databaseUrl],
    { cwd: SERVER_DIRECTORY },
  );
}

function waitForPort(output: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    output.on('data', (chunk) => {
      const port = /listening on http:\/\/localhost:(\d+)/.exec(String(chunk))?.[1];
      if (port) resolve(port);
    });
    output.on('close', () => reject(new Error('The API server exited before it was listening.')));
  });
}

/** Runs the server's dev entry on a free port and a database of its own. */
export async function startApiServer(
  mediaDirectory: string,
  logPath: string,
  hasDemoData: boolean,
): Promise<RunningServer> {
  const databaseUrl = createDatabaseUrl();
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      DEMO_DATA_ENABLED: String(hasDemoData),
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    // A process group of its own, so that one signal reaches npm and the server.
    detached: true,
  });
  child.stdout.pipe(process.stdout);
  child.stdout.pipe(createWriteStream(logPath));
  const port = await waitForPort(child.stdout);

  return {
    url: `http://127.0.0.1:${port}`,
    async stopServer() {
      if (child.pid && child.exitCode === null) {
        process.kill(-child.pid, 'SIGTERM');
        await once(child, 'close');
      }
      dropDatabase(databaseUrl);
    },
  };
}
