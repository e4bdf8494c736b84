import type { Logger } from 'pino';
import { createMailer, type Mailer } from './auth/mailer.js';
import { createReceiptVerifier, type ReceiptVerifier } from './billing/receiptVerifier.js';
import type { Config } from './config.js';
import { createDatabase, type Database } from './db/database.js';
import { createGenerator } from './generator/createGenerator.js';
import type { Generator } from './generator/generator.js';
import type { RandomSource } from './generator/random.js';
import { createRateLimiter, type RateLimiter } from './http/rateLimiter.js';
import { createLogger } from './logger.js';
import { createMediaStorage } from './media/createMediaStorage.js';
import type { MediaStorage } from './media/mediaStorage.js';
import { createMetrics, type Metrics } from './metrics/metrics.js';
import { createNewsFetcher, type NewsFetcher } from './news/newsFetcher.js';
import { createPushGateway, type PushGateway } from './notifications/pushGateway.js';
import { createEventPublisher, type EventPublisher } from './realtime/eventPublisher.js';

/** The dependencies that an entry point may replace. */
export interface Services {
  logger: Logger;
  generator: Generator;
  mediaStorage: MediaStorage;
  newsFetcher: NewsFetcher;
  mailer: Mailer;
  pushGateway: PushGateway;
  receiptVerifier: ReceiptVerifier;
  random: RandomSource;
}

export interface AppContext extends Services {
  config: Config;
  database: Database;
  events: EventPublisher;
  metrics: Metrics;
  rateLimiter: RateLimiter;
}

export function createContext(config: Config, services: Partial<Services> = {}): AppContext {
  const logger = services.logger ?? createLogger(config.LOG_LEVEL);
  const database = createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  return {
    config,
    logger,
    database,
    events: createEventPublisher(database, logger),
    metrics: createMetrics(database),
    rateLimiter: createRateLimiter(database, config.RATE_LIMIT_MULTIPLIER),
    generator: services.generator ?? createGenerator(config.RENDER_THREAD_COUNT),
    mediaStorage: services.mediaStorage ?? createMediaStorage(config),
    newsFetcher: services.newsFetcher ?? createNewsFetcher(),
    mailer: services.mailer ?? createMailer(config),
    pushGateway: services.pushGateway ?? createPushGateway(config),
    receiptVerifier: services.receiptVerifier ?? createReceiptVerifier(config),
    random: services.random ?? Math.random,
  };
}

export async function closeContext({ events, generator, database }: AppContext): Promise<void> {
  await events.flush();
  await generator.close();
  await database.$client.end();
}
