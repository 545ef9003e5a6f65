import { useEffect, useState } from 'react';
import type { Failure } from '@/services/failure';
import { useAppDispatch } from './hooks';
import type { createUserThunk } from './thunk';

export interface Loaded<Value> {
  /** Both are absent until the first answer. A reload keeps the last one on show. */
  value?: Value;
  failure?: Failure;
  retry: () => void;
}

/** What a thunk answers for `argument`, which must keep its identity between renders. */
export function useLoaded<Value, Argument>(
  load: ReturnType<typeof createUserThunk<Value, Argument>>,
  argument: Argument,
): Loaded<Value> {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<Omit<Loaded<Value>, 'retry'>>({});
  const [attempts, setAttempts] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(load(argument as Argument & undefined))
      .unwrap()
      .then(
        (value) => isCurrent && setOutcome({ value }),
        (failure: Failure) => isCurrent && setOutcome({ failure }),
      );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, load, argument, attempts]);

  function retry() {
    setOutcome({});
    setAttempts(attempts + 1);
  }
  return { ...outcome, retry };
}
