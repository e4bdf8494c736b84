import { and, desc, eq } from 'drizzle-orm';
import type { Executor } from '../db/database.js';
import { HOUR_SEC } from '../http/rateLimiter.js';
import { defineRoute, type Route } from '../http/route.js';
import { userSchema } from '../users/schemas.js';
import { redeemReceipt } from './redeemReceipt.js';
import { receiptRequestSchema, subscriptionListSchema, type Subscription } from './schemas.js';
import { subscriptions } from './tables.js';

async function listActiveSubscriptions(
  executor: Executor,
  userId: string,
): Promise<Subscription[]> {
  const rows = await executor
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), eq(subscriptions.status, 'active')))
    .orderBy(desc(subscriptions.expiresAt));
  return rows.map(({ store, planId, expiresAt, willRenew }) => ({
    store,
    planId,
    expiresAt: expiresAt.toISOString(),
    willRenew,
  }));
}

export const billingRoutes: Route[] = [
  defineRoute({
    operationId: 'redeemReceipt',
    summary: 'Check a receipt with its store and make the current user Pro',
    method: 'post',
    path: '/billing/receipts',
    body: receiptRequestSchema,
    rateLimits: [
      { name: 'receiptUser', scope: 'user', maxCount: 30, durationSec: HOUR_SEC },
      { name: 'receiptAddress', scope: 'address', maxCount: 600, durationSec: HOUR_SEC },
    ],
    response: { status: 200, schema: userSchema },
    errors: ['RECEIPT_INVALID', 'BILLING_UNAVAILABLE'],
    handle: ({ context, user, body }) => redeemReceipt(context, user.id, body),
  }),
  defineRoute({
    operationId: 'listSubscriptions',
    summary: "List the current user's active subscriptions, latest expiry first",
    method: 'get',
    path: '/me/subscriptions',
    response: { status: 200, schema: subscriptionListSchema },
    handle: async ({ context, user }) => ({
      items: await listActiveSubscriptions(context.database, user.id),
    }),
  }),
];
