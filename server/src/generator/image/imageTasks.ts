/** The entry point of image rendering in the worker pool. */
import { setImmediate } from 'node:timers/promises';
import { renderCover as renderCoverSync } from './cover.js';
import { renderIllustrations as renderIllustrationsSync } from './illustrations.js';

/**
 * Canvases free their pixels in finalizers, which need a turn of the event loop. A Piscina thread
 * blocks between synchronous tasks, so without this turn each cover would leak about 10 MB.
 */
function addEventLoopTurn<Input, Output>(
  task: (input: Input) => Output,
): (input: Input) => Promise<Output> {
  return (input) => setImmediate(task(input));
}

export const renderCover = addEventLoopTurn(renderCoverSync);
export const renderIllustrations = addEventLoopTurn(renderIllustrationsSync);
