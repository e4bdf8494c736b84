import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

const IDLE_THREAD_TIMEOUT_MS = 10 * 60 * 1000;
/** Linux scheduling priority increment, so that rendering yields the CPU to request handling. */
const NICE_INCREMENT = 10;
/** Only a collection frees frame and sample buffers, and a small young generation collects sooner. */
const YOUNG_GENERATION_MB = 3;

export type WorkerPool = Piscina;

/** Threads start on first use, so a process that renders nothing pays nothing. */
export function createWorkerPool(threadCount: number = availableParallelism()): WorkerPool {
  return new Piscina({
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_THREAD_TIMEOUT_MS,
    niceIncrement: NICE_INCREMENT,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
  });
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
