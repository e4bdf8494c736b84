import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

const IDLE_THREAD_TIMEOUT_MS = 10 * 60 * 1000;
/** Linux scheduling priority increment, so that rendering yields the CPU to request handling. */
const NICE_INCREMENT = 10;
/** Only a collection frees frame and sample buffers, and a small young generation collects sooner. */
const YOUNG_GENERATION_MB = 3;
/** The longest task, half of a clip, takes about 20 s on a core of its own. */
const TASK_TIMEOUT_MS = 5 * 60 * 1000;

interface TaskOptions {
  filename: string;
  name: string;
  transferList?: ArrayBuffer[];
}

export interface WorkerPool {
  run<Output>(input: unknown, options: TaskOptions): Promise<Output>;
  destroy(): Promise<void>;
}

/**
 * Threads start on first use, so a process that renders nothing pays nothing. A task that runs for
 * `taskTimeoutMs` is rejected with an `AbortError`, and its thread is terminated.
 */
export function createWorkerPool(
  threadCount: number = availableParallelism(),
  taskTimeoutMs: number = TASK_TIMEOUT_MS,
): WorkerPool {
  const piscina = new Piscina({
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_THREAD_TIMEOUT_MS,
    niceIncrement: NICE_INCREMENT,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
  });
  // Tasks wait here, not in Piscina's queue, where the wait would count towards the timeout and
  // where no thread would start for them after the last one is terminated.
  const limitConcurrency = pLimit(threadCount);
  return {
    run: (input, options) =>
      limitConcurrency(() =>
        piscina.run(input, { ...options, signal: AbortSignal.timeout(taskTimeoutMs) }),
      ),
    destroy: () => piscina.destroy(),
  };
}

type Task = (input: never) => unknown;

export type TaskRunner<Tasks extends Record<keyof Tasks, Task>> = <
  Name extends keyof Tasks & string,
>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
  /** Buffers of `input` that move to the thread instead of being copied. */
  transferList?: ArrayBuffer[],
) => Promise<Awaited<ReturnType<Tasks[Name]>>>;

/** Returns a typed function that runs the named exports of `moduleUrl` in the pool. */
export function createTaskRunner<Tasks extends Record<keyof Tasks, Task>>(
  pool: WorkerPool,
  moduleUrl: URL,
): TaskRunner<Tasks> {
  return (name, input, transferList) =>
    pool.run(input, { filename: moduleUrl.href, name, transferList });
}
