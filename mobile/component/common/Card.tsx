import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  /** The one that the driver is working on. */
  active?: boolean;
}

export function Card({ active, className, ...props }: Props) {
  return (
    <View
      className={clsx(
        'gap-2 rounded-2xl',
        active ? 'border-[3px] border-brand bg-wash p-[13px]' : 'border-2 border-line p-3.5',
        className,
      )}
      {...props}
    />
  );
}
