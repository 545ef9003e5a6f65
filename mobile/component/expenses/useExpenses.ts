import { loadExpenses } from '@/store/expenseThunks';
import { useAppSelector } from '@/store/hooks';
import { selectRevision } from '@/store/revisionsSlice';
import { useLoaded } from '@/store/useLoaded';

/** The driver's expenses, latest first. Their status comes from the outbox, so it counts too. */
export function useExpenses() {
  const revision = useAppSelector(
    (state) => selectRevision(state, 'expenses') + selectRevision(state, 'outbox'),
  );
  return useLoaded(loadExpenses, revision);
}
