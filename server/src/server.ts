import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { ConfigError } from './config.js';
import { closeContext, type AppContext } from './context.js';
import { migrateDatabase } from './db/migrations.js';
import { createHttpApp } from './http/app.js';
import { drainHttpServer } from './http/drain.js';
import { createHttpServer } from './http/httpServer.js';
import { routeTable } from './http/routeTable.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { monitoringRoutes } from './metrics/routes.js';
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

  const httpServer = createHttpServer(
    createHttpApp(context, isApi ? routeTable : monitoringRoutes),
  );
  const stopSocketServer = isApi ? await startSocketServer(context, httpServer) : undefined;
  const stopJobRunner = isWorker ? startJobRunner(context) : undefined;
  const stopLockSweep = isWorker ? startLockSweep(context) : undefined;
  await once(httpServer.listen(PORT), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(`Cannot listen on PORT ${PORT}: ${error.code}`);
  });

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      stopLockSweep?.();
      await Promise.all([drainHttpServer(httpServer), stopSocketServer?.(), stopJobRunner?.()]);
      await closeContext(context);
    },
  };
}
