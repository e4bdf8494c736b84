import Bugsnag from '@bugsnag/expo';

import { scrubCrashEvent } from './scrubCrashEvent';

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Starts Bugsnag, which also reports uncaught errors. Without `apiKey`, nothing is sent. */
export function createBugsnagReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) return { reportError: (error) => console.error(error) };

  const client = Bugsnag.start({
    apiKey,
    // Log, request and error breadcrumbs can hold story text, invite codes and media ids.
    enabledBreadcrumbTypes: ['state'],
    onError: scrubCrashEvent,
  });
  return {
    reportError: (error) =>
      client.notify(error instanceof Error ? error : new Error('A non-error value was thrown.')),
  };
}
