import { parseConfig } from './config.js';
import { createContext } from './context.js';
import { warmUpNarrator } from './generator/warmUp.js';
import { exitOnConfigError, stopOnSignal } from './process.js';
import { startServer } from './server.js';

async function main(): Promise<void> {
  const context = createContext(parseConfig(process.env));
  await warmUpNarrator(context.generator);
  const server = await startServer(context);
  stopOnSignal(server);
  context.logger.info({ port: server.port, role: context.config.SERVER_ROLE }, 'Server started');
}

await main().catch(exitOnConfigError);
