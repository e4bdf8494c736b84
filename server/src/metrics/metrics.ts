import { sql } from 'drizzle-orm';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../db/database.js';

const LATENCY_BUCKETS_SEC = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'operation' | 'status'>;
  jobFailures: Counter<'job'>;
}

export function createMetrics(database: Database): Metrics {
  const registry = new Registry();
  const queueDepth = new Gauge({
    name: 'balladry_job_queue_depth',
    help: 'Jobs that are due or running, across all instances',
    labelNames: ['job'],
    registers: [],
    async collect() {
      const { rows } = await database.execute<{ job: string; depth: number }>(sql`
        select task_identifier as job, count(*)::int as depth from graphile_worker.jobs
        where run_at <= now() and (attempts < max_attempts or locked_at is not null) group by 1`);
      this.reset();
      for (const { job, depth } of rows) this.set({ job }, depth);
    },
  });
  registry.registerMetric(queueDepth);

  return {
    registry,
    requestDuration: new Histogram({
      name: 'balladry_request_duration_seconds',
      help: 'Time from the start of a request to the end of its response',
      labelNames: ['operation', 'status'],
      buckets: LATENCY_BUCKETS_SEC,
      registers: [registry],
    }),
    jobFailures: new Counter({
      name: 'balladry_job_failures_total',
      help: 'Failed job attempts on this instance',
      labelNames: ['job'],
      registers: [registry],
    }),
  };
}
