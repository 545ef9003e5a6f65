import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Color } from '@/utils/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: Color;
  /** Given, true or false, it makes the row one option among several. */
  selected?: boolean;
  /** Takes the place of the arrow. */
  right?: ReactNode;
  onPress?: () => unknown;
}

const LAYOUT = 'min-h-14 flex-row items-center gap-3 py-2';

export function Row({ title, subtitle, icon, iconColor, selected, right, onPress }: Props) {
  const isOption = selected !== undefined;
  const mark = isOption ? (
    <Icon name={selected ? 'circle-check' : 'circle'} outline={!selected} size={24} />
  ) : (
    onPress && <Icon name="chevron-right" size={16} />
  );
  const content = (
    <>
      {icon && (
        <View className="w-7 items-center">
          <Icon name={icon} color={iconColor} outline={icon === 'circle'} />
        </View>
      )}
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        {subtitle ? (
          <Text size="small" color="soft">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right ?? mark}
    </>
  );

  return onPress ? (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={selected}
      onPress={onPress}
      className={LAYOUT}
    >
      {content}
    </Touchable>
  ) : (
    <View className={LAYOUT}>{content}</View>
  );
}
