import { defineHandler } from './handler';

export const billingHandlers = [
  defineHandler('post', '/billing/receipts', ({ user }) =>
    Object.assign(user, { pro: true, credits: 250 }),
  ),
  defineHandler('get', '/me/subscriptions', () => ({ items: [] })),
];
