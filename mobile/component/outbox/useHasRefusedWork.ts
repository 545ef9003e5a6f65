import { useAppSelector } from '@/store/hooks';
import { selectPendingWork } from '@/store/syncSlice';

export const useHasRefusedWork = () =>
  useAppSelector((state) => selectPendingWork(state).some(({ refusal }) => refusal));
