import { parseConfig } from '../config.js';
import { closeContext, createContext, type AppContext } from '../context.js';
import { migrateDatabase } from '../db/migrations.js';
import { exitOnConfigError } from '../process.js';
import { OperatorError } from './audit.js';
import { createOperatorProgram } from './program.js';

let context: AppContext | undefined;

/** Runs only when a command does, so that `--help` needs no configuration. */
async function openContext(): Promise<AppContext> {
  context = createContext(parseConfig(process.env));
  await migrateDatabase(context.database);
  return context;
}

const program = createOperatorProgram(openContext, console.log);
try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof OperatorError) program.error(error.message);
  exitOnConfigError(error);
}
if (context) await closeContext(context);
