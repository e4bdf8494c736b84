import { Logger } from 'graphile-worker';

/** graphile-worker writes to the console unless it is given a logger. */
export const silentWorkerLogger = new Logger(() => () => {});
