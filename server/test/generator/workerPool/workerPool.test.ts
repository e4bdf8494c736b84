import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTaskRunner, createWorkerPool } from '../../../src/generator/workerPool.js';
import type * as sampleTasks from './sampleTasks.js';

function createSingleThreadRunner(taskTimeoutMs?: number) {
  const pool = createWorkerPool(1, taskTimeoutMs);
  onTestFinished(() => pool.destroy());
  return createTaskRunner<typeof sampleTasks>(pool, new URL('sampleTasks.js', import.meta.url));
}

/** Returns a function that expires the timeout of the next task that starts. */
function mockNextTimeout() {
  const controller = new AbortController();
  const spy = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(controller.signal);
  onTestFinished(() => spy.mockRestore());
  return () => controller.abort();
}

describe('worker pool', () => {
  it('rejects a task that exceeds the timeout', async () => {
    const runTask = createSingleThreadRunner(100);

    const result = runTask('loopForever', undefined);

    await expect(result).rejects.toMatchObject({ cause: { name: 'TimeoutError' } });
  });

  it('runs a waiting task after the task on the only thread times out', async () => {
    const runTask = createSingleThreadRunner();
    await runTask('echoText', 'starts the thread');
    const expireTimeout = mockNextTimeout();
    const results = Promise.allSettled([
      runTask('loopForever', undefined),
      runTask('echoText', 'waiting'),
    ]);
    await setImmediate();

    expireTimeout();

    expect(await results).toMatchObject([{ status: 'rejected' }, { value: 'waiting' }]);
  });
});
