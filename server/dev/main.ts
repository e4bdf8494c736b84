import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseConfig } from '../src/config.js';
import { createContext } from '../src/context.js';
import { exitOnConfigError, stopOnSignal } from '../src/process.js';
import { startServer } from '../src/server.js';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databaseAdministration.js';
import { startDemo } from './demo/demo.js';
import { createStandIns, seedTestLogins } from './standIns.js';

/** Invite links then open from a phone on the same network. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

async function main(): Promise<void> {
  const config = parseConfig({
    PUBLIC_URL: `http://${getLanAddress()}:${process.env.PORT ?? 4000}`,
    MEDIA_DIRECTORY: fileURLToPath(new URL('../.media', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  await createDatabaseIfMissing(config.DATABASE_URL);
  const context = createContext(config, createStandIns());
  const server = await startServer(context);
  await seedTestLogins(context);
  const stopDemo = process.env.DEMO_DATA_ENABLED === 'false' ? undefined : startDemo(context);
  stopOnSignal({
    async stop() {
      await stopDemo?.();
      await server.stop();
    },
  });
  console.log(`The Balladry server is listening on http://localhost:${server.port}`);
}

await main().catch(exitOnConfigError);
