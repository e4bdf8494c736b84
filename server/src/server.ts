import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { closeContext, type AppContext } from './context.js';
import { migrateDatabase } from './db/migrations.js';
import { createHttpApp } from './http/app.js';
import { healthRoutes } from './http/healthRoutes.js';
import { routeTable } from './http/routeTable.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { startSocketServer } from './realtime/socketServer.js';
import { startLockSweep } from './turns/lockSweep.js';

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes the context. */
  stop(): Promise<void>;
}

export async function startServer(context: AppContext): Promise<RunningServer> {
  const { SERVER_ROLE, PORT } = context.config;
  const isApi = SERVER_ROLE !== 'worker';
  const isWorker = SERVER_ROLE !== 'api';
  await migrateDatabase(context.database);

  const httpServer = createServer(createHttpApp(context, isApi ? routeTable : healthRoutes));
  const stopSocketServer = isApi ? await startSocketServer(context, httpServer) : undefined;
  const stopJobRunner = isWorker ? await startJobRunner(context) : undefined;
  const stopLockSweep = isWorker ? startLockSweep(context) : undefined;
  await once(httpServer.listen(PORT), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      stopLockSweep?.();
      await Promise.all([
        promisify(httpServer.close.bind(httpServer))(),
        stopSocketServer?.(),
        stopJobRunner?.(),
      ]);
      await closeContext(context);
    },
  };
}
