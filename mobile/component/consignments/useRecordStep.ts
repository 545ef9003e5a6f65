import { useAttempt } from '@/component/common/useAttempt';
import { useDevice } from '@/context/DeviceContext';

/** Sees a dispatched step through: a tick in the hand once it is saved, or why it was not. */
export function useRecordStep() {
  const attempt = useAttempt();
  const { haptics } = useDevice();
  return (saving: { unwrap(): Promise<unknown> }) =>
    attempt(async () => {
      await saving.unwrap();
      haptics.tick();
    });
}
