import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { defineRoute, type Route } from '../http/route.js';
import { listLedgerEntries } from './ledger.js';
import { CREDIT_COSTS, MONTHLY_ALLOWANCE } from './prices.js';
import {
  creditCatalogSchema,
  ledgerEntrySchema,
  spendRequestSchema,
  spendResultSchema,
} from './schemas.js';
import { spendCredits } from './spendCredits.js';

export const creditRoutes: Route[] = [
  defineRoute({
    operationId: 'getCreditCatalog',
    summary: 'Get the allowances, the costs and the remix styles',
    method: 'get',
    path: '/credits/catalog',
    response: { status: 200, schema: creditCatalogSchema },
    handle: async ({ context }) => ({
      monthlyAllowance: MONTHLY_ALLOWANCE,
      costs: CREDIT_COSTS,
      remixStyles: await context.generator.listRemixStyles(),
    }),
  }),
  defineRoute({
    operationId: 'spendCredits',
    summary: 'Debit credits and start a remix, an illustration set or a video clip',
    method: 'post',
    path: '/credits/spend',
    body: spendRequestSchema,
    acceptsIdempotencyKey: true,
    response: { status: 202, schema: spendResultSchema },
    errors: [
      'NOT_FOUND',
      'PRO_REQUIRED',
      'INSUFFICIENT_CREDITS',
      'ROOM_NOT_REVEALED',
      'SONG_NOT_READY',
    ],
    handle: ({ context, user, body, idempotencyKey }) =>
      spendCredits(context, user.id, body, idempotencyKey),
  }),
  defineRoute({
    operationId: 'listLedgerEntries',
    summary: "List the current user's credit changes, newest first",
    method: 'get',
    path: '/me/ledger',
    query: pageQuerySchema,
    response: { status: 200, schema: createPageSchema(ledgerEntrySchema) },
    handle: ({ context, user, query }) =>
      listLedgerEntries(context.database, user.id, query.cursor),
  }),
];
