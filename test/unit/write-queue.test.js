import { createWriteQueue } from '../../src/lib/storage/write-queue';

let queue, setItem;
const listWrites = () =>
  setItem.mock.calls.map(([key, json]) => [key, JSON.parse(json)]);

beforeEach(() => {
  setItem = jest.fn(async () => {});
  queue = createWriteQueue({ setItem });
});

test('the status is "saved" only after the write has finished', async () => {
  queue.enqueue('page', 1);
  expect(queue.statusStore.getState().status).toBe('saving');
  await queue.flush();
  expect(queue.statusStore.getState().status).toBe('saved');
});

test('values queued during a write collapse into the latest', async () => {
  for (const value of [1, 2, 3]) queue.enqueue('page', value);
  await queue.flush();
  expect(listWrites()).toEqual([
    ['page', 1],
    ['page', 3],
  ]);
});

test('nothing is stored ahead of a failed write', async () => {
  setItem.mockRejectedValueOnce(new Error('Disk full'));
  queue.enqueue('signatures', 'cleared');
  queue.enqueue('page', 'edited');
  await expect(queue.flush()).rejects.toMatchObject({ code: 'storage_failed' });
  await queue.flush();
  expect(listWrites().map(([key]) => key)).toEqual([
    'signatures',
    'signatures',
    'page',
  ]);
});

test("every value is too long for iOS's shared manifest", async () => {
  await queue.writeOnce('page', 1);
  expect(setItem.mock.lastCall[1].length).toBeGreaterThan(1024);
});

test('a closed queue writes nothing', () => {
  queue.close();
  queue.enqueue('page', 1);
  expect(setItem).not.toHaveBeenCalled();
});
