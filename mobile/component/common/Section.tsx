import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2 pt-1">
      <Text role="heading" size="lead" weight="heavy">
        {title}
      </Text>
      {children}
    </View>
  );
}
