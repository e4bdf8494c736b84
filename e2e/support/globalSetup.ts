import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startApiServer } from './apiServer';
import { exportWebApp, startWebServer } from './webServer';

type Teardown = () => Promise<void>;

/** Starts the real server and a web export of dev/, and returns the teardown. */
export async function startServers({ hasDemoData }: { hasDemoData: boolean }): Promise<Teardown> {
  const directory = await mkdtemp(path.join(tmpdir(), 'balladry-e2e-'));
  const webDirectory = path.join(directory, 'web');
  const apiLogPath = path.join(directory, 'api.log');
  await exportWebApp(webDirectory);
  const apiServer = await startApiServer(path.join(directory, 'media'), apiLogPath, hasDemoData);
  const webServer = await startWebServer(webDirectory);

  // Playwright's workers inherit these.
  process.env.E2E_API_URL = apiServer.url;
  process.env.E2E_API_LOG_PATH = apiLogPath;
  process.env.E2E_WEB_URL = webServer.url;

  return async () => {
    await Promise.all([webServer.stopServer(), apiServer.stopServer()]);
    await rm(directory, { recursive: true });
  };
}

export default function setUpTests(): Promise<Teardown> {
  return startServers({ hasDemoData: false });
}
