import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

import type { RunningServer } from './apiServer';

export async function exportWebApp(outputDirectory: string): Promise<void> {
  const expoCli = require.resolve('expo/bin/cli');
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  await promisify(execFile)(process.execPath, [expoCli, ...exportArguments], {
    cwd: path.join(__dirname, '../../dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export async function startWebServer(directory: string): Promise<RunningServer> {
  const server = createServer(sirv(directory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer: promisify(server.close.bind(server)),
  };
}
