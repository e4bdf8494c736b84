import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Response } from 'express';
import Mustache from 'mustache';
import type { Config } from '../config.js';

const PAGE_DIRECTORY_URL = new URL('../../assets/pages/', import.meta.url);

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "media-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const STATIC_FILE_URLS = {
  'page.css': new URL('page.css', PAGE_DIRECTORY_URL),
  'icon.png': new URL('icon.png', PAGE_DIRECTORY_URL),
  'inter-400.woff2': '@fontsource/inter/files/inter-latin-400-normal.woff2',
  'inter-700.woff2': '@fontsource/inter/files/inter-latin-700-normal.woff2',
  'literata-400.woff2': '@fontsource/literata/files/literata-latin-400-normal.woff2',
  'literata-600.woff2': '@fontsource/literata/files/literata-latin-600-normal.woff2',
  'literata-400-italic.woff2': '@fontsource/literata/files/literata-latin-400-italic.woff2',
};

export const STATIC_FILE_NAMES = Object.keys(STATIC_FILE_URLS) as (keyof typeof STATIC_FILE_URLS)[];

export function readStaticFile(name: keyof typeof STATIC_FILE_URLS): Promise<Buffer> {
  const location = STATIC_FILE_URLS[name];
  return readFile(
    location instanceof URL ? location : createRequire(import.meta.url).resolve(location),
  );
}

export interface Page {
  template: 'invite' | 'story' | 'notFound';
  title: string;
  description: string;
  /** A path on this server. */
  imagePath?: string | null;
  audioPath?: string;
  content?: object;
}

function readTemplate(name: string): Promise<string> {
  return readFile(new URL(`${name}.mustache`, PAGE_DIRECTORY_URL), 'utf8');
}

/** Mustache escapes every value, and no template uses its unescaped form. */
export async function sendPage(config: Config, response: Response, page: Page): Promise<void> {
  const toAbsoluteUrl = (path: string): string => new URL(path, config.PUBLIC_URL).href;
  const view = {
    ...page,
    ...page.content,
    pageUrl: toAbsoluteUrl(response.req.path),
    imageUrl: toAbsoluteUrl(page.imagePath ?? '/static/icon.png'),
    audioUrl: page.audioPath && toAbsoluteUrl(page.audioPath),
    appStoreUrl: config.APP_STORE_URL,
    playStoreUrl: config.PLAY_STORE_URL,
  };
  const html = Mustache.render(await readTemplate('layout'), view, {
    body: await readTemplate(page.template),
  });
  response
    .status(page.template === 'notFound' ? 404 : 200)
    .set('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    .send(html);
}
