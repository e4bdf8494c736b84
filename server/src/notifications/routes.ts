import { defineRoute, type Route } from '../http/route.js';
import { getPushSettings, savePushToken, updatePushSettings } from './devices.js';
import { pushSettingsSchema, pushTokenSchema } from './schemas.js';

export const notificationRoutes: Route[] = [
  defineRoute({
    operationId: 'savePushToken',
    summary: "Register or replace this device's APNs or FCM token",
    method: 'put',
    path: '/me/push-token',
    body: pushTokenSchema,
    response: { status: 204 },
    handle: ({ context, user, body }) => savePushToken(context.database, user.tokenHash, body),
  }),
  defineRoute({
    operationId: 'getPushSettings',
    summary: "Get this device's notification settings",
    method: 'get',
    path: '/me/push-settings',
    response: { status: 200, schema: pushSettingsSchema },
    handle: ({ context, user }) => getPushSettings(context.database, user.tokenHash),
  }),
  defineRoute({
    operationId: 'updatePushSettings',
    summary: "Replace this device's notification settings",
    method: 'put',
    path: '/me/push-settings',
    body: pushSettingsSchema,
    response: { status: 200, schema: pushSettingsSchema },
    handle: ({ context, user, body }) => updatePushSettings(context.database, user.tokenHash, body),
  }),
];
