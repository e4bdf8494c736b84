import { startServers } from '../support/globalSetup';
import { fetchSamples, writeSamples } from './sampleStore';

export default async function setUpScreenshots(): Promise<(() => Promise<void>) | undefined> {
  // Every scene loads the app afresh as the same user.
  process.env.RATE_LIMIT_MULTIPLIER = '100';
  const stopServers = process.env.E2E_API_URL
    ? undefined
    : await startServers({ hasDemoData: true });
  try {
    writeSamples(await fetchSamples());
  } catch (error) {
    await stopServers?.();
    throw error;
  }
  return stopServers;
}
