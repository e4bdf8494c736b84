import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { prepareBatchedStatement, selectRequests } from '../../src/db/batchedStatement.js';
import { setUpTestServer } from '../support/testServer.js';

const { database } = (await setUpTestServer()).context;

const divideHundred = prepareBatchedStatement<
  { divisor: number },
  { quotient: number; transactionId: string }
>(
  'divide_hundred',
  sql`select "batchIndex", 100 / divisor as quotient, pg_current_xact_id() as "transactionId"
      from ${selectRequests(sql`divisor int`)} where divisor >= 0`,
);

const callConcurrently = (divisors: number[]) =>
  divisors.map((divisor) => divideHundred(database, { divisor }));

it('runs concurrent calls as one statement', async () => {
  const rows = await Promise.all(callConcurrently([1, 2, 4]));

  expect(new Set(rows.map((row) => row?.transactionId)).size).toBe(1);
});

it('gives each call its own row, or undefined without one', async () => {
  const rows = await Promise.all(callConcurrently([50, -1, 4]));

  expect(rows.map((row) => row?.quotient)).toEqual([2, undefined, 25]);
});

it('answers more calls than one batch holds', async () => {
  const rows = await Promise.all(callConcurrently(Array(200).fill(10)));

  expect(rows.map((row) => row?.quotient)).toEqual(Array(200).fill(10));
});

it('rejects only the call that causes a database error', async () => {
  const results = await Promise.allSettled(callConcurrently([2, 0, 4]));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});
