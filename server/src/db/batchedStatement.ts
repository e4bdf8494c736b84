import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';
import pg from 'pg';
import { prepareStatement, type Executor } from './database.js';

const MAX_BATCH_SIZE = 64;

/**
 * The calls of a batch as the table `request`, with `batchIndex` and the given column definitions.
 * Each column is named after a property of a call's values. Rows are ordered by the first of them,
 * so that concurrent batches lock rows in the same order.
 */
export function selectRequests(columnDefinitions: SQL): SQL {
  // Every request is in range. The condition lowers the planner's estimate from 100 rows to 1, so
  // that it joins them by index instead of scanning whole tables.
  return sql`(select * from json_to_recordset(${sql.placeholder('requests')})
    as request ("batchIndex" int, ${columnDefinitions})
    where "batchIndex" between 0 and ${MAX_BATCH_SIZE} order by 2) request`;
}

/**
 * Runs the calls of one event loop iteration as a single statement, because PostgreSQL spends more
 * on starting and committing a small statement than on its rows. `statement` reads `selectRequests`
 * and returns at most one row per request, with its `batchIndex`.
 */
export function prepareBatchedStatement<Values extends object, Row extends object>(
  name: string,
  statement: SQL,
): (executor: Executor, values: Values) => Promise<Row | undefined> {
  type Result = Row | undefined | Error;
  const runStatement = prepareStatement<{ requests: string }, Row & { batchIndex: number }>(
    name,
    statement,
  );
  const loaders = new WeakMap<Executor, DataLoader<Values, Row | undefined>>();

  async function runBatch(executor: Executor, batch: readonly Values[]): Promise<Result[]> {
    const requests = batch.map((values, batchIndex) => ({ ...values, batchIndex }));
    try {
      const rows = await runStatement(executor, { requests: JSON.stringify(requests) });
      return requests.map(({ batchIndex }) => rows.find((row) => row.batchIndex === batchIndex));
    } catch (error) {
      if (batch.length === 1 || !(error instanceof pg.DatabaseError)) {
        return batch.map(() => error as Error);
      }
      // A constraint violation or a deadlock must fail only the call that causes it.
      return (await Promise.all(batch.map((values) => runBatch(executor, [values])))).flat();
    }
  }

  return (executor, values) => {
    const loader =
      loaders.get(executor) ??
      new DataLoader((batch) => runBatch(executor, batch), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      });
    loaders.set(executor, loader);
    return loader.load(values);
  };
}
