import type { AppContext } from '../context.js';
import { runInTransaction, type Executor } from '../db/database.js';
import { auditRecords } from '../reports/tables.js';

/** A mistake in a command's arguments. */
export class OperatorError extends Error {}

export interface OperatorRequest {
  targetId: string;
  operator: string;
  note: string;
}

/** The change and its audit record commit together. */
export function runAuditedAction<Result>(
  { database }: AppContext,
  action: string,
  request: OperatorRequest,
  run: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async (transaction) => {
    await transaction.insert(auditRecords).values({ ...request, action });
    return run(transaction);
  });
}

export function getTargetRow<Row>(rows: Row[], targetType: string, targetId: string): Row {
  const [row] = rows;
  if (row === undefined) throw new OperatorError(`No ${targetType} has the id ${targetId}`);
  return row;
}
