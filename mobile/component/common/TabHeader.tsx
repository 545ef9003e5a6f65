import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  right?: ReactNode;
}

/** The top of a screen of the tab bar. */
export function TabHeader({ title, subtitle, right }: Props) {
  return (
    <View className="flex-row items-center justify-between gap-1 px-4 py-2">
      <View className="min-h-14 max-w-[64%] justify-center">
        <Text role="heading" size="title" weight="heavy">
          {title}
        </Text>
        {subtitle ? (
          <Text size="small" color="soft">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}
