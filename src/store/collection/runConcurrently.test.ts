import { runConcurrently } from './runConcurrently';

jest.useFakeTimers();

test('rejects only after the running tasks have settled', async () => {
  const events: string[] = [];
  const slowTask = async () => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    events.push('task settled');
  };
  const failingTask = () => Promise.reject(new Error('Task failed'));

  runConcurrently([slowTask, failingTask], 2, task => task()).catch(() => events.push('rejected'));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['task settled', 'rejected']);
});

test('starts no task after a failure', async () => {
  const laterTask = jest.fn(async () => {});
  const failingTask = () => Promise.reject(new Error('Task failed'));

  await expect(runConcurrently([failingTask, laterTask], 1, task => task())).rejects.toThrow(
    'Task failed',
  );

  expect(laterTask).not.toHaveBeenCalled();
});
