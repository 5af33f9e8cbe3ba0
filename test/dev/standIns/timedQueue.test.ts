import { createTimedQueue } from '@/dev/standIns/timedQueue';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it('makes an item due by the clock, without a timer', () => {
  const queue = createTimedQueue();
  queue.add({ id: 'a', at: 100 });
  jest.setSystemTime(100);
  expect([queue.getPending(), queue.getDue()]).toEqual([[], [{ id: 'a', at: 100 }]]);
});

it.each([
  ['before', 99, []],
  ['after', 101, [{ id: 'a', at: 100 }]],
])('records whether an item was replaced %s it fell due', (_name, replacedAt, expectedHistory) => {
  const queue = createTimedQueue();
  queue.add({ id: 'a', at: 100 });
  jest.setSystemTime(replacedAt);
  queue.add({ id: 'a', at: 500 });
  jest.setSystemTime(200);
  expect(queue.getHistory()).toEqual(expectedHistory);
});
