import { expect, test, vi } from 'vitest';
import { createLoadCoalescer } from '../src/features/dashboard/load-coalescer.ts';

test('requests that arrive during a load share one later load', async () => {
  const coalesceLoad = createLoadCoalescer();
  const loadResult = vi.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second');

  const results = await Promise.all([1, 2, 3].map(() => coalesceLoad('key', loadResult)));

  expect(results).toEqual(['first', 'second', 'second']);
});

test('a failed load does not fail the queued one', async () => {
  const coalesceLoad = createLoadCoalescer();
  const loadResult = vi.fn().mockRejectedValueOnce(new Error('connection lost')).mockResolvedValueOnce('second');

  const results = await Promise.allSettled([1, 2].map(() => coalesceLoad('key', loadResult)));

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'second' }]);
});
