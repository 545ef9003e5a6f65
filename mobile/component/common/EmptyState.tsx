import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { RoadsideArt } from './RoadsideArt';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-5">
      <RoadsideArt icon={icon} />
      <Text size="title" weight="heavy" className="pt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="soft" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="gap-2 self-stretch pt-2">{children}</View> : null}
    </View>
  );
}
