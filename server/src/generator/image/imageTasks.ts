/** The entry point of image rendering in the worker pool. */
export { renderCover } from './cover.js';
export { renderIllustrations } from './illustrations.js';
