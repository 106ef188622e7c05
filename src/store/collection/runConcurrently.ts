/**
 * Runs `tasks` in order, at most `concurrency` at a time. After a failure it starts no further task,
 * and rejects once the running ones have settled, so that none writes after the caller's cleanup.
 */
export async function runConcurrently(
  tasks: readonly (() => Promise<void>)[],
  concurrency: number,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;
  async function runWorker(): Promise<void> {
    while (errors.length === 0 && nextIndex < tasks.length) {
      await tasks[nextIndex++]?.().catch(error => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
