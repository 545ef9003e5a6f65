import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/component/common/Icon';
import { Text } from '@/component/common/Text';
import { Touchable } from '@/component/common/Touchable';
import { useAppSelector } from '@/store/hooks';
import { selectPendingCount } from '@/store/syncSlice';
import { useHasRefusedWork } from './useHasRefusedWork';

/** Counts unsent work and opens its list. `whenClear` takes its place once all is sent. */
export function SyncBadge({ whenClear = null }: { whenClear?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(selectPendingCount);
  const isRefused = useHasRefusedWork();
  if (count === 0) return whenClear;

  return (
    <Touchable
      onPress={() => navigation.navigate('Outbox')}
      className={clsx(
        'w-[152px] shrink flex-row items-center justify-center gap-1.5 rounded-full px-2.5',
        isRefused ? 'bg-stop' : 'bg-ink',
      )}
    >
      <Icon
        name={isRefused ? 'triangle-exclamation' : 'cloud-arrow-up'}
        size={18}
        color={isRefused ? 'white' : 'brand'}
      />
      <Text size="small" weight="bold" color="white" className="shrink">
        {t('outbox.badge', { count })}
      </Text>
    </Touchable>
  );
}
