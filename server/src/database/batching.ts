import DataLoader from 'dataloader';
import { isOutage } from './errors';

/** Small enough that several batches are in flight, so Node and PostgreSQL work in parallel. */
const MAX_BATCH_SIZE = 8;

/** Runs one transaction for all `inputs`, and returns their outputs in the same order. */
type ExecuteBatch = (inputs: readonly unknown[]) => Promise<unknown[]>;

export type Batcher = DataLoader<unknown, unknown>;

/**
 * Groups the inputs of one event loop iteration, so that concurrent requests share a round trip
 * and a commit. A failed batch is repeated one input at a time: no request fails for another.
 */
export function createBatcher(executeBatch: ExecuteBatch): Batcher {
  const executeAlone = (input: unknown) =>
    executeBatch([input]).then(
      ([output]) => output,
      (error: Error) => error,
    );
  const executeWithFallback: ExecuteBatch = (inputs) =>
    executeBatch(inputs).catch((error: Error) => {
      if (inputs.length === 1 || isOutage(error)) throw error;
      return Promise.all(inputs.map(executeAlone));
    });
  return new DataLoader(executeWithFallback, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
}
