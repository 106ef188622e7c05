/**
 * Runs `task` for at most `concurrency` items at a time. After a failure it starts no further task,
 * and rejects once the running ones have settled, so that none writes after the caller's cleanup.
 */
export async function runConcurrently<Item>(
  items: readonly Item[],
  concurrency: number,
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const sharedIterator = items.values();
  async function runWorker(): Promise<void> {
    for (const item of sharedIterator) {
      if (errors.length > 0) {
        return;
      }
      await task(item).catch(error => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
