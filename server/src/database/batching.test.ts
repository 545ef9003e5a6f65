import { expect, test, vi } from 'vitest';
import { createBatcher } from './batching';

test('concurrent inputs share one execution, and each gets its own output', async () => {
  const executeBatch = vi.fn(async (inputs) => inputs.map((input: number) => input * 2));
  const batcher = createBatcher(executeBatch);
  expect(await batcher.loadMany([1, 2, 1])).toEqual([2, 4, 2]);
  expect(executeBatch).toHaveBeenCalledExactlyOnceWith([1, 2, 1]);
});

test('an input that fails its batch fails no other input', async () => {
  const error = new Error('invalid input');
  const batcher = createBatcher(async (inputs) => {
    if (inputs.includes('invalid')) throw error;
    return [...inputs];
  });
  expect(await batcher.loadMany(['first', 'invalid', 'last'])).toEqual(['first', error, 'last']);
});

test('a batch is not repeated during a database outage', async () => {
  const error = new Error('Connection terminated unexpectedly');
  const executeBatch = vi.fn().mockRejectedValue(error);
  expect(await createBatcher(executeBatch).loadMany([1, 2])).toEqual([error, error]);
  expect(executeBatch).toHaveBeenCalledOnce();
});
