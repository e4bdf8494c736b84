import { HOUR_SEC } from '../http/rateLimiter.js';
import { definePublicRoute, defineRoute, type Route } from '../http/route.js';
import { revokeToken } from './authentication.js';
import { createGuest } from './createGuest.js';
import { sendEmailCode } from './emailCodes.js';
import { emailRequestSchema, emailVerificationSchema, sessionSchema } from './schemas.js';
import { signInWithEmail } from './signIn.js';

export const authRoutes: Route[] = [
  definePublicRoute({
    operationId: 'createGuest',
    summary: 'Create a guest user and its token',
    method: 'post',
    path: '/auth/guest',
    rateLimits: [{ name: 'guest', scope: 'address', maxCount: 120, durationSec: HOUR_SEC }],
    response: { status: 201, schema: sessionSchema },
    handle: ({ context }) => createGuest(context),
  }),
  defineRoute({
    operationId: 'requestEmailCode',
    summary: 'Email a sign-in code, whether or not the address has an account',
    method: 'post',
    path: '/auth/email/request',
    body: emailRequestSchema,
    rateLimits: [
      { name: 'emailRequestByUser', scope: 'user', maxCount: 10, durationSec: HOUR_SEC },
      { name: 'emailRequestByAddress', scope: 'address', maxCount: 120, durationSec: HOUR_SEC },
    ],
    response: { status: 204 },
    errors: ['EMAIL_UNAVAILABLE'],
    handle: ({ context, user, body, request }) =>
      sendEmailCode(context, user.id, body.email, request.ip ?? ''),
  }),
  defineRoute({
    operationId: 'verifyEmailCode',
    summary: 'Sign in with an emailed code, which replaces the bearer token',
    method: 'post',
    path: '/auth/email/verify',
    body: emailVerificationSchema,
    rateLimits: [{ name: 'emailVerify', scope: 'address', maxCount: 600, durationSec: HOUR_SEC }],
    response: { status: 200, schema: sessionSchema },
    errors: ['EMAIL_CODE_INVALID'],
    handle: ({ context, user, body }) => signInWithEmail(context, user, body.email, body.code),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Revoke the bearer token and the push token of this device',
    method: 'post',
    path: '/auth/sign-out',
    response: { status: 204 },
    handle: ({ context, user }) => revokeToken(context, user),
  }),
];
