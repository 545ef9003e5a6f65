import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  quiet: { frame: 'border-tile bg-tile', color: 'ink' },
  notice: { frame: 'border-brand bg-wash', color: 'ink' },
  ok: { frame: 'border-ok bg-white', color: 'ok' },
  stop: { frame: 'border-stop bg-white', color: 'stop' },
} as const;

interface Props {
  icon: IconName;
  tone?: keyof typeof TONES;
  /** Set in bold, with `message` running on from it. */
  title?: string;
  message?: string;
  /** Makes the whole banner a button. */
  onPress?: () => unknown;
  /** Shown under the words, such as a button. */
  children?: ReactNode;
}

export function Banner({ icon, tone = 'quiet', title, message, onPress, children }: Props) {
  const { frame, color } = TONES[tone];
  const className = clsx('justify-center gap-2 rounded-2xl border-2 px-3 py-2', frame);
  const words = (
    <View className="flex-row items-center gap-2.5">
      <Icon name={icon} size={18} color={color} />
      <Text size="small" className="flex-1">
        <Text size="small" weight="bold" color={color}>
          {title}
        </Text>
        {title && message ? ' ' : null}
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" size={16} />}
    </View>
  );

  return onPress ? (
    <Touchable onPress={onPress} className={className}>
      {words}
    </Touchable>
  ) : (
    <View role={tone === 'stop' ? 'alert' : 'status'} aria-live="polite" className={className}>
      {words}
      {children}
    </View>
  );
}
