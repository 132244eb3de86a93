import { createJobRunner } from '../../src/lib/sync/job-runner';

const HOUR_MS = 3600000;
let attemptSeconds, runner;

function startFailingJob() {
  return runner.runJob('audit', 'job', async () => {
    attemptSeconds.push(performance.now() / 1000);
    throw new Error('Simulated failure');
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  attemptSeconds = [];
  runner = createJobRunner(startFailingJob);
});

afterEach(() => jest.useRealTimers());

test('a failing job retries after 30 s, 2 min and 10 min, and then waits', async () => {
  await startFailingJob();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(attemptSeconds).toEqual([0, 30, 150, 750]);
});

test('after the last delay, each reconnect gives one more attempt', async () => {
  await startFailingJob();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  runner.endAllBackoffs();
  await startFailingJob();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(attemptSeconds.slice(4)).toEqual([3600]);
});

test('setting the clock back delays no retry', async () => {
  await startFailingJob();
  jest.setSystemTime(Date.now() - HOUR_MS);
  await jest.advanceTimersByTimeAsync(30000);
  expect(attemptSeconds).toHaveLength(2);
});

test('an attempt that began before a reconnect is repeated at once', async () => {
  const attempt = startFailingJob();
  runner.endAllBackoffs();
  await attempt;
  expect(attemptSeconds).toEqual([0, 0]);
});
