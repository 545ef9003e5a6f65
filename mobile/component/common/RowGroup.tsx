import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** An outlined card with a rule between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-2xl border-2 border-line px-3.5">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={clsx(index > 0 && 'border-t-2 border-tile')}>{row}</View>
      ))}
    </View>
  );
}
