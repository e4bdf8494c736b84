import type { Schemas, User } from '@/api/types';

import { defineHandler, Refusal } from './handler';

/** The only code that the stand-in accepts. */
export const EMAIL_CODE = '246810';

const pushSettingsByUser = new WeakMap<User, Schemas['PushSettings']>();

export const accountHandlers = [
  defineHandler('post', '/auth/email/request', () => undefined),

  defineHandler('post', '/auth/email/verify', ({ server, user, body: { email, code } }) => {
    if (code !== EMAIL_CODE) throw new Refusal(422, 'EMAIL_CODE_INVALID');
    const account =
      [...server.users.values()].find((candidate) => candidate.email === email) ??
      Object.assign(user, { email, isGuest: false });
    return { token: account.id, user: account };
  }),

  defineHandler('post', '/auth/sign-out', () => undefined),

  defineHandler('delete', '/me', ({ server, user }) => void server.users.delete(user.id)),

  defineHandler('get', '/me/statistics', () => ({
    sentenceCount: 1204,
    storyCount: 1,
    likeCount: 0,
    awardCounts: { gold: 3, silver: 2, bronze: 1 },
  })),

  defineHandler('put', '/me/push-token', () => undefined),

  defineHandler(
    'get',
    '/me/push-settings',
    ({ user }) => pushSettingsByUser.get(user) ?? { notifyOnReveal: false, notifyOnTurn: false },
  ),

  defineHandler('put', '/me/push-settings', ({ user, body }) => {
    pushSettingsByUser.set(user, body);
    return body;
  }),
];
