import path from 'node:path';
import { z } from 'zod';
import { DAY_SEC } from '../http/rateLimiter.js';
import { definePublicRoute, type Route } from '../http/route.js';
import { getAndroidAssociation, getAppleAssociation } from './appAssociations.js';
import { readStaticFile, sendPage, STATIC_FILE_NAMES } from './pageRenderer.js';
import { getInvitePage, getStoryPage } from './pages.js';

export const sharingRoutes: Route[] = [
  definePublicRoute({
    operationId: 'getInvitePage',
    summary: 'The web page of an invite link',
    method: 'get',
    path: '/join/:code',
    params: z.object({ code: z.string() }),
    response: { status: 200, contentType: 'text/html' },
    handle: ({ context, params, response }) =>
      sendPage(context.config, response, getInvitePage(params.code)),
  }),
  definePublicRoute({
    operationId: 'getStoryPage',
    summary: 'The web page of a public, revealed story',
    method: 'get',
    path: '/stories/:id',
    params: z.object({ id: z.string() }),
    response: { status: 200, contentType: 'text/html' },
    handle: async ({ context, params, response }) =>
      sendPage(context.config, response, await getStoryPage(context.database, params.id)),
  }),
  definePublicRoute({
    operationId: 'getStaticFile',
    summary: 'A style sheet, font or icon of the web pages',
    method: 'get',
    path: '/static/:name',
    params: z.object({ name: z.enum(STATIC_FILE_NAMES) }),
    response: { status: 200, contentType: '*/*' },
    async handle({ params, response }) {
      const content = await readStaticFile(params.name);
      response
        .type(path.extname(params.name))
        .set('Cache-Control', `max-age=${DAY_SEC}`)
        .send(content);
    },
  }),
  definePublicRoute({
    operationId: 'getAppleAssociation',
    summary: 'The association file of iOS universal links',
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    response: { status: 200, schema: z.unknown() },
    errors: ['NOT_FOUND'],
    handle: async ({ context }) => getAppleAssociation(context.config),
  }),
  definePublicRoute({
    operationId: 'getAndroidAssociation',
    summary: 'The association file of Android app links',
    method: 'get',
    path: '/.well-known/assetlinks.json',
    response: { status: 200, schema: z.unknown() },
    errors: ['NOT_FOUND'],
    handle: async ({ context }) => getAndroidAssociation(context.config),
  }),
];
